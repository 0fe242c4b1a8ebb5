import { z } from 'zod';

import { defineEndpoint, emptySchema, idParamsSchema, idSchema, type Wire } from '../http';
import type { LocalizedText } from '../language';
import { ORDER_STATUSES } from '../orders';
import { defineQueue } from '../queues';
import { ATTEMPT_REASONS } from './attempts';

export const EXCEPTION_KINDS = ['short_cash', 'proof_photo', 'conflict'] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];

export const REPORTED_ACTIONS = ['pick_up', 'record_attempt', 'deliver'] as const;
export type ReportedAction = (typeof REPORTED_ACTIONS)[number];

/** How an exception can end. `status` is `approved` when the courier's report is accepted. */
export const RESOLUTIONS = {
  cash_recorded: {
    status: 'approved',
    label: { en: 'The rest was collected', ar: 'تم تحصيل الباقي' },
  },
  charge_company: {
    status: 'approved',
    label: { en: 'Charge the company', ar: 'تحميل النقص على الشركة' },
  },
  charge_courier: {
    status: 'rejected',
    label: { en: 'Charge the courier', ar: 'تحميل النقص على المندوب' },
  },
  confirm_delivery: {
    status: 'approved',
    label: { en: 'Confirm the delivery', ar: 'اعتماد التسليم' },
  },
  reject_proof: { status: 'rejected', label: { en: 'Reject the photo', ar: 'رفض الصورة' } },
  order_cancelled: {
    status: 'rejected',
    label: { en: 'The order was cancelled', ar: 'أُلغي الطلب' },
  },
  apply_report: {
    status: 'approved',
    label: { en: 'Apply it to the order', ar: 'اعتماد البلاغ على الطلب' },
  },
  pay_trader: {
    status: 'approved',
    label: { en: 'Pay the cash to the trader', ar: 'دفع المبلغ للتاجر' },
  },
  cover_shortfall: {
    status: 'approved',
    label: { en: 'Cover the missing cash', ar: 'تغطية النقص من هذا المبلغ' },
  },
  refund_buyer: {
    status: 'approved',
    label: { en: 'Refund the buyer', ar: 'إعادة المبلغ للمشتري' },
  },
  dismiss_report: { status: 'rejected', label: { en: 'Dismiss the report', ar: 'إلغاء البلاغ' } },
} as const satisfies Record<string, { status: 'approved' | 'rejected'; label: LocalizedText }>;
export type Resolution = keyof typeof RESOLUTIONS;

const resolutionSchema = z.enum(Object.keys(RESOLUTIONS) as Resolution[]);

/** `approve` and `reject` take the first of `resolutions` that has the matching status. */
export const exceptionQueue = defineQueue({
  name: 'delivery-exceptions',
  title: { en: 'Delivery problems', ar: 'مشكلات التوصيل' },
  details: z.object({
    kind: z.enum(EXCEPTION_KINDS),
    orderId: idSchema,
    number: z.int(),
    orderStatus: z.enum(ORDER_STATUSES),
    total: z.int(),
    codCollected: z.int(),
    shopName: z.string(),
    buyerName: z.string(),
    buyerPhone: z.string().nullable(),
    courierName: z.string(),
    courierPhone: z.string(),
    /** The missing cash of `short_cash`, or the reported cash of a `conflict`. */
    amount: z.int(),
    reportedAction: z.enum(REPORTED_ACTIONS).nullable(),
    attemptReason: z.enum(ATTEMPT_REASONS).nullable(),
    photoRef: idSchema.nullable(),
    isDisputed: z.boolean(),
    resolution: resolutionSchema.nullable(),
    /** The resolutions that an operator can choose now. */
    resolutions: z.array(resolutionSchema),
  }),
});
export type ExceptionDetails = Wire<typeof exceptionQueue.details>;

export const exceptionEndpoints = {
  resolve: defineEndpoint({
    method: 'POST',
    path: '/admin/delivery-exceptions/:id/resolve',
    summary: 'Close a delivery exception with one of its open resolutions',
    access: 'operator',
    params: idParamsSchema,
    body: exceptionQueue.reject.body.extend({ resolution: resolutionSchema }),
    response: emptySchema,
  }),
};
