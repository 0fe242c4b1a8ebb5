import { z } from 'zod';

import type { LocalizedText } from '../language';

type RefusalDetails = Record<string, unknown>;

/** A request that the server declines. It is sent as `{ code, message, details? }`. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    readonly text: LocalizedText,
    readonly details?: RefusalDetails
  ) {
    super(`${code}: ${text.en}`);
    this.name = 'Refusal';
  }
}

type RefusalFactory<Arguments extends unknown[]> = ((...details: Arguments) => Refusal) & {
  code: string;
};

/** Declares a refusal. When `text` is a function, its argument is also sent as `details`. */
export function defineRefusal<Arguments extends [] | [RefusalDetails] = []>(
  code: string,
  status: number,
  text: LocalizedText | ((...details: Arguments) => LocalizedText)
): RefusalFactory<Arguments> {
  const createRefusal = (...details: Arguments): Refusal =>
    new Refusal(code, status, typeof text === 'function' ? text(...details) : text, details[0]);
  return Object.assign(createRefusal, { code });
}

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export const commonRefusals = {
  /** `fields` maps each invalid field's path to a message in the request's language. */
  invalidInput: defineRefusal(
    'invalid_input',
    400,
    ({ fields }: { fields: Record<string, string> }) => {
      const firstMessage = Object.values(fields)[0] ?? '';
      return { en: firstMessage, ar: firstMessage };
    }
  ),
  malformedRequest: defineRefusal('malformed_request', 400, {
    en: 'The request could not be read',
    ar: 'تعذّرت قراءة الطلب',
  }),
  idempotencyKeyRequired: defineRefusal('idempotency_key_required', 400, {
    en: 'Send an Idempotency-Key header of 1 to 128 visible ASCII characters',
    ar: 'أرسل ترويسة Idempotency-Key بطول من 1 إلى 128 حرفاً لاتينياً',
  }),
  unauthenticated: defineRefusal('unauthenticated', 401, {
    en: 'Sign in to continue',
    ar: 'سجّل الدخول للمتابعة',
  }),
  forbidden: defineRefusal('forbidden', 403, {
    en: 'Your account is not allowed to do this',
    ar: 'حسابك لا يملك صلاحية هذا الإجراء',
  }),
  notFound: defineRefusal('not_found', 404, {
    en: 'We could not find this',
    ar: 'لم نعثر على ما تبحث عنه',
  }),
  invalidTransition: defineRefusal('invalid_transition', 409, {
    en: 'Its status has changed, so this is no longer possible',
    ar: 'تغيّرت الحالة ولم يعد هذا الإجراء ممكناً',
  }),
  payloadTooLarge: defineRefusal(
    'payload_too_large',
    413,
    ({ maxBytes }: { maxBytes: number }) => ({
      en: `This is too large. The limit is ${maxBytes / 1_000_000} MB`,
      ar: `الحجم أكبر من المسموح. الحد الأقصى ${maxBytes / 1_000_000} ميجابايت`,
    })
  ),
  rateLimited: defineRefusal(
    'rate_limited',
    429,
    ({ retryAfterSeconds }: { retryAfterSeconds: number }) => ({
      en: `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min`,
      ar: `محاولات كثيرة. الدقائق المتبقية لإعادة المحاولة: ${Math.ceil(retryAfterSeconds / 60)}`,
    })
  ),
  internalError: defineRefusal('internal_error', 500, {
    en: 'Something went wrong on our side. Try again shortly',
    ar: 'حدث خلل لدينا. حاول مرة أخرى بعد قليل',
  }),
};
