import { OTP_RESEND_SECONDS } from '@qamariya/contracts/identity';
import { SECOND_MS } from '@qamariya/contracts/time';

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
