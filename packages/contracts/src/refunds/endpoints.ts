import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  defineRefusal,
  fileSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../http';
import { paymentFields } from '../ledger';
import { createLinesSchema, lineQuantitySchema, orderLineSchema, orderSchema } from '../orders';
import { defineQueue, reasonSchema } from '../queues';
import { timestampSchema } from '../time';
import { MAX_REFUND_PHOTOS, refundSchema } from './refund';

export const refundRequestSchema = z.object({
  /** Defaults to everything that has not been refunded. */
  items: createLinesSchema(lineQuantitySchema).optional(),
  reason: reasonSchema,
  photos: z.array(idSchema).max(MAX_REFUND_PHOTOS).default([]),
});

export const refundEndpoints = {
  listForOrder: defineEndpoint({
    method: 'GET',
    path: '/orders/:id/refunds',
    summary: 'List the refunds of an order, and what its buyer can still ask for',
    access: 'subscriber',
    params: idParamsSchema,
    response: createPageSchema(refundSchema).extend({
      /** Null unless the caller can request a refund now. */
      refundable: z
        .object({
          items: z.array(orderLineSchema),
          /** Less than the price of `items` when the buyer paid less in cash. */
          maxAmount: z.int(),
          until: timestampSchema,
        })
        .nullable(),
    }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/orders/:id/refunds',
    summary: 'Request a refund of some or all lines of a delivered order',
    access: 'subscriber',
    params: idParamsSchema,
    body: refundRequestSchema,
    response: refundSchema,
  }),
  getPhoto: defineEndpoint({
    method: 'GET',
    path: '/refunds/photos/:id',
    summary: 'Get a photo of a refund request, as its buyer, its trader or an operator',
    access: 'subscriber',
    params: idParamsSchema,
    response: fileSchema,
  }),
  listOpenForShop: defineEndpoint({
    method: 'GET',
    path: '/shop/refunds',
    summary: 'List the open refund requests of the signed-in trader, oldest first',
    access: 'trader',
    query: pageQuerySchema,
    response: createPageSchema(refundSchema),
  }),
  agree: defineEndpoint({
    method: 'POST',
    path: '/refunds/:id/agree',
    summary: 'Pay a refund from the trader’s wallet',
    access: 'trader',
    idempotency: 'required',
    params: idParamsSchema,
    body: z.object(paymentFields),
    response: refundSchema.pick({ id: true, orderId: true, status: true }),
  }),
  dispute: defineEndpoint({
    method: 'POST',
    path: '/refunds/:id/dispute',
    summary: 'Pass a refund request to an operator',
    access: 'trader',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: refundSchema,
  }),
  withdraw: defineEndpoint({
    method: 'POST',
    path: '/refunds/:id/withdraw',
    summary: 'Withdraw a refund request',
    access: 'subscriber',
    params: idParamsSchema,
    response: refundSchema,
  }),
};

export const refundQueue = defineQueue({
  name: 'refunds',
  title: { en: 'Refund disputes', ar: 'نزاعات الاسترداد' },
  details: z.object({ refund: refundSchema, order: orderSchema, shopPhone: z.string() }),
});

export const refundRefusals = {
  notDelivered: defineRefusal('order_not_delivered', 409, {
    en: 'A refund can be requested after delivery',
    ar: 'يمكن طلب الاسترداد بعد استلام الطلب',
  }),
  windowClosed: defineRefusal('refund_window_closed', 409, {
    en: 'The time to request a refund has passed',
    ar: 'انتهت مهلة طلب الاسترداد',
  }),
  alreadyOpen: defineRefusal('refund_already_open', 409, {
    en: 'We already have your refund request for this order',
    ar: 'لدينا طلب استرداد قائم منك لهذا الطلب',
  }),
  tooManyRequests: defineRefusal('too_many_refund_requests', 409, {
    en: 'This order has had too many refund requests. Contact us for help',
    ar: 'تجاوز هذا الطلب عدد طلبات الاسترداد المسموح. تواصل معنا للمساعدة',
  }),
  exceedsOrder: defineRefusal('refund_exceeds_order', 422, {
    en: 'This is more than what is left to refund in the order',
    ar: 'الكمية أكبر من المتبقي القابل للاسترداد في الطلب',
  }),
  exceedsCash: defineRefusal('refund_exceeds_cash', 422, {
    en: 'A refund cannot exceed the cash that you paid, and none of it remains',
    ar: 'لا يمكن استرداد أكثر مما دفعته نقداً، ولم يتبقَّ منه شيء',
  }),
  orderUnsettled: defineRefusal('order_unsettled', 409, {
    en: 'This order’s cash must be settled before it can be refunded',
    ar: 'يجب استكمال مبلغ هذا الطلب قبل ردّه',
  }),
};
