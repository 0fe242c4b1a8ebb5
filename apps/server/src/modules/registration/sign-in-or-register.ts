import type { identityEndpoints } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';

import {
  consumeSignInCode,
  createSession,
  createUser,
  findUserByPhone,
  hashPin,
  isTrustedDevice,
  sendNewDeviceAlert,
  updatePreferences,
  type UserRow,
  verifySignInCode,
  verifyStoredPin,
} from '#modules/identity';
import { openWallets } from '#modules/ledger';
import { type RouteReply, type RouteRequest, runTransaction, type Transaction } from '#platform';

type SignedIn = RouteReply<typeof identityEndpoints.verify>;

/** Creates a user with empty wallets. */
export async function openAccount(
  tx: Transaction,
  fields: { phone: string; pinHash: string; lang: Language }
): Promise<UserRow> {
  const user = await createUser(tx, fields);
  openWallets(tx, user.id);
  return user;
}

export function signInOrRegister({
  context,
  body,
  language,
}: RouteRequest<typeof identityEndpoints.verify>): Promise<SignedIn> {
  return runTransaction(context, async (tx) => {
    await verifySignInCode(tx, body);
    const existingUser = await findUserByPhone(tx, body.phone);
    if (existingUser) {
      await verifyStoredPin(tx, existingUser.id, body.pinDigest);
      const isTrusted = await isTrustedDevice(tx, existingUser.id, body.device);
      if (!isTrusted) sendNewDeviceAlert(tx, existingUser, body.device);
    }

    const { id } =
      existingUser ??
      (await openAccount(tx, {
        phone: body.phone,
        pinHash: await hashPin(context, body.pinDigest),
        lang: language,
      }));
    const user = await updatePreferences(tx, id, { noticeVersion: body.noticeVersion });
    consumeSignInCode(tx, body.phone);
    return { user, token: createSession(tx, id, body.pinDigest, body.device) };
  });
}
