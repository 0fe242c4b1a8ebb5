import { consentEndpoints, deviceEndpoints, identityEndpoints } from '@qamariya/contracts/identity';

import { defineRoute, type Route, runTransaction } from '#platform';

import { changePin } from './change-pin';
import { listDevices, signOutDevice } from './devices';
import { listConsents, updatePreferences } from './preferences';
import { endSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './sign-in-codes';
import { findUserByPhone, getUser } from './users';

export const routes: Route[] = [
  defineRoute(identityEndpoints.requestOtp, async (request) => {
    await sendSignInCode(request);
    return {};
  }),
  defineRoute(identityEndpoints.checkOtp, ({ context, body }) =>
    runTransaction(context, async (tx) => {
      await verifySignInCode(tx, body);
      return { hasAccount: (await findUserByPhone(tx, body.phone)) !== undefined };
    })
  ),
  defineRoute(identityEndpoints.signOut, async ({ context, session }) => {
    await endSession(context.db, session.id);
    return {};
  }),
  defineRoute(identityEndpoints.getProfile, ({ context, session }) =>
    getUser(context.db, session.userId)
  ),
  defineRoute(identityEndpoints.updateProfile, ({ context, session, body }) =>
    runTransaction(context, (tx) => updatePreferences(tx, session.userId, body))
  ),
  defineRoute(consentEndpoints.list, listConsents),
  defineRoute(deviceEndpoints.list, (request) => listDevices(request.session.userId, request)),
  defineRoute(deviceEndpoints.signOut, async (request) => {
    await signOutDevice(request);
    return {};
  }),
  defineRoute(identityEndpoints.changePin, async (request) => {
    await changePin(request);
    return {};
  }),
];
