import { hash, verify } from '@node-rs/argon2';
import { identityRefusals } from '@qamariya/contracts/identity';
import { addMilliseconds, MINUTE_MS } from '@qamariya/contracts/time';
import { eq } from 'drizzle-orm';

import {
  type Context,
  isSameSecret,
  requireRow,
  runTransaction,
  type Session,
  type Transaction,
  TransactionRestart,
} from '#platform';
import { users } from '#schema/identity';

import { computePinVerifier } from './sessions';
import { type LockedUser, lockUser } from './users';

const ATTEMPTS_PER_LOCK = 5;
const ATTEMPTS_BEFORE_RESET = 50;
const LOCK_DURATION_MS = 30 * MINUTE_MS;

/** Hashes with argon2id, which takes about 15 ms. Debits use the session's verifier instead. */
export function hashPin({ keyring }: Context, pinDigest: string): Promise<string> {
  return hash(pinDigest, { secret: keyring.pepper });
}

function recordWrongPin(tx: Transaction, user: LockedUser): Promise<never> {
  const failedPinCount = user.failedPinCount + 1;
  const attemptsLeft =
    (ATTEMPTS_PER_LOCK - (failedPinCount % ATTEMPTS_PER_LOCK)) % ATTEMPTS_PER_LOCK;
  const pinLockedUntil = attemptsLeft === 0 ? addMilliseconds(tx.now, LOCK_DURATION_MS) : null;
  tx.defer(tx.update(users).set({ failedPinCount, pinLockedUntil }).where(eq(users.id, user.id)));

  if (failedPinCount >= ATTEMPTS_BEFORE_RESET)
    return tx.commitAndThrow(identityRefusals.pinResetRequired());
  return tx.commitAndThrow(
    pinLockedUntil
      ? identityRefusals.pinLocked({ lockedUntil: pinLockedUntil.toISOString() })
      : identityRefusals.wrongPin({ attemptsLeft })
  );
}

/**
 * Applies the wrong-PIN counter to one attempt. A change to the counter is committed at once, so
 * that no later refusal rolls it back. Call it before any write.
 */
async function evaluatePinAttempt(
  tx: Transaction,
  user: LockedUser,
  isCorrect: boolean
): Promise<void> {
  if (user.failedPinCount >= ATTEMPTS_BEFORE_RESET) throw identityRefusals.pinResetRequired();
  if (user.pinLockedUntil && user.pinLockedUntil > tx.now) {
    throw identityRefusals.pinLocked({ lockedUntil: user.pinLockedUntil.toISOString() });
  }
  if (!isCorrect) await recordWrongPin(tx, user);
  if (user.failedPinCount > 0) {
    tx.defer(
      tx.update(users).set({ failedPinCount: 0, pinLockedUntil: null }).where(eq(users.id, user.id))
    );
    await tx.commitAndThrow(new TransactionRestart());
  }
}

/** Checks a PIN against the user's argon2id hash, for sign-in. */
export async function verifyStoredPin(
  tx: Transaction,
  userId: string,
  pinDigest: string
): Promise<void> {
  const user = await lockUser(tx, userId);
  const { pinHash } = requireRow(
    await tx.select({ pinHash: users.pinHash }).from(users).where(eq(users.id, userId))
  );
  await evaluatePinAttempt(
    tx,
    user,
    await verify(pinHash, pinDigest, { secret: tx.context.keyring.pepper })
  );
}

export function verifySessionPin(
  tx: Transaction,
  user: LockedUser,
  session: Session,
  pinDigest: string
): Promise<void> {
  const verifier = computePinVerifier(tx.context.keyring, session.token, pinDigest);
  return evaluatePinAttempt(tx, user, isSameSecret(verifier, session.pinVerifier));
}

/** Runs `action` in a transaction after checking the PIN. Debits use `runPayment` instead. */
export function runWithPin<Result>(
  { context, session, body }: { context: Context; session: Session; body: { pinDigest: string } },
  action: (tx: Transaction, user: LockedUser) => Promise<Result> | Result
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, session.userId);
    await verifySessionPin(tx, user, session, body.pinDigest);
    return action(tx, user);
  });
}
