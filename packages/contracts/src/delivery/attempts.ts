import { z } from 'zod';

import type { LocalizedText } from '../language';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

const MAX_DELIVERY_ATTEMPTS = 3;

export const ATTEMPT_REASONS = [
  'unreachable',
  'absent',
  'wrong_address',
  'postponed',
  'road_closed',
  'refused',
] as const;
export type AttemptReason = (typeof ATTEMPT_REASONS)[number];

export const ATTEMPT_REASON_TEXTS: Record<AttemptReason, LocalizedText> = {
  unreachable: { en: 'No answer on the phone', ar: 'لا رد على الهاتف' },
  absent: { en: 'Nobody at the address', ar: 'لا أحد في العنوان' },
  wrong_address: { en: 'Address not found', ar: 'العنوان غير واضح' },
  postponed: { en: 'Another time was asked for', ar: 'طُلب تأجيل الموعد' },
  road_closed: { en: 'The road is closed', ar: 'الطريق مقطوع' },
  refused: { en: 'The parcel was refused', ar: 'رُفض استلام الطلب' },
};

export const attemptInputSchema = z.object({
  reason: z.enum(ATTEMPT_REASONS),
  note: createTextSchema({ min: 0, max: 200 }).default(''),
  /** Defaults to a day later. A past time is accepted, because the report may have been queued. */
  nextAttemptAt: timestampSchema.optional(),
});
export type AttemptInput = z.output<typeof attemptInputSchema>;

export const attemptSchema = z.object({
  reason: z.enum(ATTEMPT_REASONS),
  note: z.string(),
  createdAt: z.iso.datetime(),
  /** Null for the attempt that sends the parcel back. */
  nextAttemptAt: z.iso.datetime().nullable(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export function requiresReturn(attempts: readonly Pick<Attempt, 'reason'>[]): boolean {
  return (
    attempts.length >= MAX_DELIVERY_ATTEMPTS || attempts.some(({ reason }) => reason === 'refused')
  );
}
