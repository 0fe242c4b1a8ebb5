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
export { grantRole, hasRole, isLastOperator, revokeRole } from './roles';
export { createSession, findSession } from './sessions';
export { consumeSignInCode, verifySignInCode } from './sign-in-codes';
export { buildUserIdSearch, buildUserSearch } from './user-search';
export {
  assertRegistered,
  assertVerified,
  changePhone,
  createUser,
  findUserByPhone,
  getUser,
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
