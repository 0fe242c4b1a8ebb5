import type { Feature } from '#platform';

import { personalData } from './personal-data';
import { routes } from './routes';
import { expiredSessionsSweep } from './sessions';
import { expiredCodesSweep } from './sign-in-codes';

export { isTrustedDevice, listDevices, sendNewDeviceAlert, UNKNOWN_DEVICE } from './devices';
export { eraseProfile } from './personal-data';
export { hashPin, runWithPin, verifySessionPin, verifyStoredPin } from './pin';
export { updatePreferences } from './preferences';
export { assertDebitsAllowed, resetCredentials, resetOperatorPin } from './reset-credentials';
export { hasRole, isLastOperator, revokeRole } from './roles';
export { createSession, findSession } from './sessions';
export { consumeSignInCode, verifySignInCode } from './sign-in-codes';
export {
  assertRegistered,
  assertVerified,
  buildUserIdSearch,
  buildUserSearch,
  changePhone,
  createUser,
  findUserByPhone,
  getUser,
  grantRole,
  type LockedUser,
  lockUser,
  matchesPhone,
  selectPhoneAcquiredAt,
  selectUserName,
  updateIdentity,
  type UserRow,
} from './users';

export const identityFeature: Feature = {
  routes,
  sweeps: [expiredCodesSweep, expiredSessionsSweep],
  personalData,
};
