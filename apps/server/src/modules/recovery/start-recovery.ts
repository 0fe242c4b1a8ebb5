import { randomBytes } from 'node:crypto';

import { type recoveryEndpoints, recoveryRefusals } from '@qamariya/contracts/recovery';
import { addMilliseconds, HOUR_MS } from '@qamariya/contracts/time';
import { SPOKEN_DIGIT_COUNT } from '@qamariya/contracts/verification';
import { lte } from 'drizzle-orm';

import {
  consumeSignInCode,
  findUserByPhone,
  hashPin,
  isTrustedDevice,
  type UserRow,
  verifySignInCode,
} from '#modules/identity';
import {
  findRateLimitRefusal,
  generateCode,
  hashSha256,
  type RateLimit,
  recordFailedAttempt,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { recoveryChallenges } from '#schema/recovery';

type StartRecovery = typeof recoveryEndpoints.start;

const CHALLENGE_LIFETIME_MS = HOUR_MS;
const WRONG_ACCOUNT_LIMIT: RateLimit = {
  name: 'recovery-wrong-account',
  maxAttempts: 5,
  windowMs: HOUR_MS,
};

/** A lost number must come with its date of birth, so that nobody can test which numbers have accounts. */
async function identifyAccount(
  tx: Transaction,
  { phone, lostAccount }: RouteRequest<StartRecovery>['body']
): Promise<UserRow> {
  const limitRefusal = await findRateLimitRefusal(tx, WRONG_ACCOUNT_LIMIT, phone);
  if (limitRefusal) throw limitRefusal;

  const phoneOwner = await findUserByPhone(tx, phone);
  if (phoneOwner && !lostAccount) return phoneOwner;
  if (phoneOwner?.fullName) throw recoveryRefusals.phoneTaken();

  const user = lostAccount && (await findUserByPhone(tx, lostAccount.phone));
  if (user && user.dob === lostAccount.dob) return user;
  recordFailedAttempt(tx, WRONG_ACCOUNT_LIMIT, phone);
  return tx.commitAndThrow(recoveryRefusals.accountNotFound());
}

export function startRecovery({
  context,
  body,
}: RouteRequest<StartRecovery>): Promise<RouteReply<StartRecovery>> {
  return runTransaction(context, async (tx) => {
    await verifySignInCode(tx, body);
    const user = await identifyAccount(tx, body);

    const token = randomBytes(32).toString('base64url');
    const challenge = {
      tokenHash: hashSha256(token),
      userId: user.id,
      accountPhone: user.phone,
      phone: body.phone,
      pinHash: await hashPin(context, body.newPinDigest),
      spokenDigits: generateCode(SPOKEN_DIGIT_COUNT),
      isKnownDevice: await isTrustedDevice(tx, user.id, body.device),
      expiresAt: addMilliseconds(tx.now, CHALLENGE_LIFETIME_MS),
    };
    consumeSignInCode(tx, body.phone);
    tx.deferInsert(recoveryChallenges, [challenge]);
    return { token, spokenDigits: challenge.spokenDigits, expiresAt: challenge.expiresAt };
  });
}

export const expiredChallengesSweep: Sweep = {
  name: 'delete-expired-recovery-challenges',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) =>
    db.delete(recoveryChallenges).where(lte(recoveryChallenges.expiresAt, clock.now())),
};
