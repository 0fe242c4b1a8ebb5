import {
  type identityEndpoints,
  identityRefusals,
  OTP_LENGTH,
  OTP_RESEND_SECONDS,
} from '@qamariya/contracts/identity';
import type { LocalizedText } from '@qamariya/contracts/language';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@qamariya/contracts/time';
import { eq, lte, type SQL } from 'drizzle-orm';

import { enqueueSms } from '#modules/notices';
import {
  consumeRateLimit,
  generateCode,
  isSameSecret,
  type RateLimit,
  type RouteRequest,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { signInCodes } from '#schema/identity';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

const RESEND_LIMIT: RateLimit = {
  name: 'otp-resend',
  maxAttempts: 1,
  windowMs: OTP_RESEND_SECONDS * SECOND_MS,
};
const PHONE_LIMIT: RateLimit = { name: 'otp-phone', maxAttempts: 10, windowMs: HOUR_MS };
/** High, because carriers put many customers behind one address. */
const ADDRESS_LIMIT: RateLimit = { name: 'otp-address', maxAttempts: 2000, windowMs: HOUR_MS };

function describeCode(code: string): LocalizedText {
  return {
    en: `Your Qamariya code is ${code}. Never share it, even with our staff.`,
    ar: `رمز التحقق في قمرية: ${code}. لا تشاركه مع أحد، ولا مع موظفينا.`,
  };
}

function hashCode(tx: Transaction, phone: string, code: string): string {
  return tx.context.keyring.computeHmac(`${phone}:${code}`);
}

function matchesCodeOf(tx: Transaction, phone: string): SQL {
  return eq(signInCodes.phoneHash, tx.context.keyring.computeHmac(phone));
}

/** Sends a new code. It never reads `users`, so known and unknown numbers behave the same. */
export async function sendSignInCode(
  request: RouteRequest<typeof identityEndpoints.requestOtp>
): Promise<void> {
  const { context, language } = request;
  const { phone } = request.body;
  await consumeRateLimit(context, ADDRESS_LIMIT, request.getClientAddress());
  await consumeRateLimit(context, RESEND_LIMIT, phone);
  await consumeRateLimit(context, PHONE_LIMIT, phone);

  const code = generateCode(OTP_LENGTH);
  await runTransaction(context, (tx) => {
    const row = {
      phoneHash: context.keyring.computeHmac(phone),
      codeHash: hashCode(tx, phone, code),
      failedAttemptCount: 0,
      createdAt: tx.now,
      expiresAt: addMilliseconds(tx.now, CODE_LIFETIME_MS),
    };
    tx.defer(
      tx
        .insert(signInCodes)
        .values(row)
        .onConflictDoUpdate({ target: signInCodes.phoneHash, set: row })
    );
    enqueueSms(tx, { phone, text: describeCode(code)[language] });
  });
}

/** Locks and checks the code of `phone`. A wrong code commits `tx`, so call it before any write. */
export async function verifySignInCode(
  tx: Transaction,
  { phone, code }: { phone: string; code: string }
): Promise<void> {
  const [row] = await tx.select().from(signInCodes).where(matchesCodeOf(tx, phone)).for('update');
  if (!row || row.expiresAt <= tx.now || row.failedAttemptCount >= MAX_CODE_ATTEMPTS) {
    throw identityRefusals.otpExpired();
  }
  if (isSameSecret(row.codeHash, hashCode(tx, phone, code))) return;

  tx.defer(
    tx
      .update(signInCodes)
      .set({ failedAttemptCount: row.failedAttemptCount + 1 })
      .where(matchesCodeOf(tx, phone))
  );
  await tx.commitAndThrow(identityRefusals.wrongOtp());
}

export function consumeSignInCode(tx: Transaction, phone: string): void {
  tx.defer(tx.delete(signInCodes).where(matchesCodeOf(tx, phone)));
}

export const expiredCodesSweep: Sweep = {
  name: 'delete-expired-sign-in-codes',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) => db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now())),
};
