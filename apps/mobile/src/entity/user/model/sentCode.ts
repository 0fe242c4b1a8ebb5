import { commonRefusals } from '@qamariya/contracts/http';
import { OTP_RESEND_SECONDS } from '@qamariya/contracts/identity';
import { SECOND_MS } from '@qamariya/contracts/time';

import { hasRefusalCode, isRefusal } from '~/shared/api';

export interface SentCode {
  phone: string;
  /** In epoch milliseconds. */
  sentAt: number;
}

export function getSecondsUntilResend({ sentAt }: SentCode, now: number): number {
  return OTP_RESEND_SECONDS - Math.floor(Math.max(0, now - sentAt) / SECOND_MS);
}

export function canResend(sentCode: SentCode): boolean {
  return getSecondsUntilResend(sentCode, Date.now()) <= 0;
}

/** A refusal to resend yet shows that a code was sent, though the reply may have been lost. */
export function inferSentCode(phone: string, error: unknown): SentCode | undefined {
  if (!isRefusal(error) || !hasRefusalCode(error, commonRefusals.rateLimited)) return undefined;
  const ageSeconds = OTP_RESEND_SECONDS - Number(error.refusal.details?.retryAfterSeconds);
  return ageSeconds >= 0 ? { phone, sentAt: Date.now() - ageSeconds * SECOND_MS } : undefined;
}
