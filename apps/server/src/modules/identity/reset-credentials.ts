import { identityRefusals } from '@qamariya/contracts/identity';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@qamariya/contracts/time';
import { eq } from 'drizzle-orm';

import { type Context, runTransaction, type Transaction } from '#platform';
import { devices, sessions, users } from '#schema/identity';

import { hashPin } from './pin';
import { findUserByPhone, type LockedUser } from './users';

const DEBIT_HOLD_MS = DAY_MS;

/** Replaces the PIN, ends every session, and holds debits for `DEBIT_HOLD_MS`. */
export function resetCredentials(
  tx: Transaction,
  { userId, pinHash }: { userId: string; pinHash: string }
): void {
  const debitsHeldUntil = addMilliseconds(tx.now, DEBIT_HOLD_MS);
  tx.defer(
    tx
      .update(users)
      .set({ pinHash, failedPinCount: 0, pinLockedUntil: null, debitsHeldUntil })
      .where(eq(users.id, userId))
  );
  tx.defer(tx.delete(sessions).where(eq(sessions.userId, userId)));
  tx.defer(tx.update(devices).set({ isTrusted: false }).where(eq(devices.userId, userId)));
}

export function assertDebitsAllowed(tx: Transaction, { debitsHeldUntil }: LockedUser): void {
  if (!debitsHeldUntil || debitsHeldUntil <= tx.now) return;
  const hoursLeft = Math.ceil((debitsHeldUntil.getTime() - tx.now.getTime()) / HOUR_MS);
  throw identityRefusals.debitsHeld({ hoursLeft });
}

/** Resets an operator's PIN without a review, since there may be no other operator to approve one. */
export function resetOperatorPin(
  context: Context,
  { phone, pinDigest }: { phone: string; pinDigest: string }
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const user = await findUserByPhone(tx, phone);
    if (!user?.roles.includes('operator')) throw new Error('No operator has this phone.');
    resetCredentials(tx, { userId: user.id, pinHash: await hashPin(context, pinDigest) });
  });
}
