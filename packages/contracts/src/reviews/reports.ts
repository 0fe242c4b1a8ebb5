import { z } from 'zod';

import { defineEndpoint, defineRefusal, emptySchema, idSchema, type Wire } from '../http';
import type { LocalizedText } from '../language';
import { defineQueue } from '../queues';
import { createTextSchema } from '../text';
import { describeIssue } from '../validation';
import { reviewSchema } from './reviews';

export const REPORT_TARGETS = ['product', 'review'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_CAUSES = ['misleading', 'prohibited', 'offensive', 'spam', 'other'] as const;
type ReportCause = (typeof REPORT_CAUSES)[number];

export const REPORT_CAUSE_NAMES: Record<ReportCause, LocalizedText> = {
  misleading: { en: 'Fake or misleading', ar: 'غش أو تضليل' },
  prohibited: { en: 'Prohibited or dangerous', ar: 'محتوى ممنوع أو خطر' },
  offensive: { en: 'Offensive', ar: 'محتوى مسيء' },
  spam: { en: 'Spam', ar: 'دعاية مزعجة أو تكرار' },
  other: { en: 'Another violation', ar: 'مخالفة أخرى' },
};

export const reportEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a product or a review to the operators',
    access: 'subscriber',
    body: z
      .object({
        target: z.enum(REPORT_TARGETS),
        targetId: idSchema,
        cause: z.enum(REPORT_CAUSES),
        note: createTextSchema({ min: 0, max: 500, multiline: true }).default(''),
      })
      .refine(({ cause, note }) => cause !== 'other' || note !== '', {
        path: ['note'],
        ...describeIssue({ en: 'Tell us what is wrong', ar: 'اشرح لنا المشكلة' }),
      }),
    response: emptySchema,
  }),
};

/** Approving a report removes its target. Rejecting it keeps the target. */
export const reportQueue = defineQueue({
  name: 'reports',
  title: { en: 'Reported content', ar: 'البلاغات' },
  details: z.object({
    note: z.string(),
    reporterName: z.string(),
    shopId: idSchema,
    shopName: z.string(),
    product: z.object({ description: z.string(), price: z.int(), photos: z.array(idSchema) }),
    /** The review as it was when it was reported. Null when the product itself is the target. */
    review: reviewSchema.nullable(),
  }),
});
export type ReportDetails = Wire<typeof reportQueue.details>;

export const reportRefusals = {
  ownContent: defineRefusal('own_content', 422, {
    en: 'You cannot report what you published yourself',
    ar: 'لا يمكنك الإبلاغ عمّا نشرته بنفسك',
  }),
};
