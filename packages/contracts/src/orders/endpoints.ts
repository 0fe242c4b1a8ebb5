import { z } from 'zod';

import { governorateSchema } from '../geography';
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { paymentFields } from '../ledger';
import { MAX_AMOUNT } from '../money';
import { reasonSchema } from '../queues';
import { createDigitsSchema, createTextSchema } from '../text';
import { dateSchema } from '../time';
import { addressInputSchema } from './addresses';
import { MAX_ORDER_NOTE_LENGTH } from './limits';
import { orderSchema, PAY_METHODS } from './order';
import { cartItemsSchema, quoteSchema } from './quote';
import { ORDER_STATUSES } from './transitions';

const handoverCodeSchema = createDigitsSchema(/^\d{4}$/, {
  en: 'Enter the 4 digits of the hand-over code',
  ar: 'أدخل رمز التسليم المكوّن من 4 أرقام',
});

const orderPageSchema = createPageSchema(orderSchema);
const productSummarySchema = z.object({
  productId: idSchema,
  title: z.string(),
  photo: idSchema.nullable(),
});

const dashboardSchema = z.object({
  /** Goods less commission, by the Asia/Aden date on which they were paid. Oldest first. */
  earnings: z.array(z.object({ date: dateSchema, amount: z.int() })),
  /** The trader's share of the refunds paid in the days of `earnings`. */
  refundedAmount: z.int(),
  /** What open and unsettled orders will earn. */
  heldAmount: z.int(),
  /** What the company refunded for the trader and has not yet recovered. */
  debt: z.int(),
  /** The number of orders in each open status that has any. */
  orderCounts: z.partialRecord(z.enum(ORDER_STATUSES), z.int()),
  productCount: z.int(),
  lowStockCount: z.int(),
  lowStock: z.array(productSummarySchema.extend({ stock: z.int() })),
  bestSellers: z.array(productSummarySchema.extend({ qty: z.int(), amount: z.int() })),
});
export type ShopDashboard = Wire<typeof dashboardSchema>;

export const orderEndpoints = {
  quote: defineEndpoint({
    method: 'POST',
    path: '/orders/quote',
    summary: 'Check a cart against current prices, stock and delivery routes',
    access: 'optional',
    body: z.object({ items: cartItemsSchema, governorate: governorateSchema.optional() }),
    response: quoteSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Check out a cart: one order a shop, all or nothing',
    access: 'subscriber',
    idempotency: 'required',
    body: z.object({
      items: cartItemsSchema,
      payMethod: z.enum(PAY_METHODS),
      address: addressInputSchema,
      note: createTextSchema({ min: 0, max: MAX_ORDER_NOTE_LENGTH }).default(''),
      expectedTotal: paymentFields.expectedTotal,
      /** Required when `payMethod` is `wallet`. */
      pinDigest: paymentFields.pinDigest.optional(),
    }),
    response: orderPageSchema.extend({ checkoutId: idSchema }),
  }),
  list: defineEndpoint({
    method: 'GET',
    path: '/orders',
    summary: 'List the orders of the signed-in buyer, newest first',
    access: 'subscriber',
    query: pageQuerySchema.extend({
      status: z.enum(['open', 'delivered', 'cancelled']).optional(),
      checkoutId: idSchema.optional(),
    }),
    response: orderPageSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/orders/:id',
    summary: 'Get an order as its buyer, trader or courier, or as an operator',
    access: 'subscriber',
    params: idParamsSchema,
    response: orderSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/orders/:id',
    summary: 'Move an order to another status',
    access: 'subscriber',
    idempotency: 'optional',
    params: idParamsSchema,
    body: z.object({
      status: z.enum(ORDER_STATUSES),
      reason: reasonSchema.optional(),
      codCollected: z.int().min(0).max(MAX_AMOUNT).optional(),
      handoverCode: handoverCodeSchema.optional(),
    }),
    response: orderSchema,
  }),
  listForShop: defineEndpoint({
    method: 'GET',
    path: '/shop/orders',
    summary: 'List the orders of the signed-in trader, newest first',
    access: 'trader',
    query: pageQuerySchema.extend({ status: z.enum(ORDER_STATUSES).optional() }),
    response: orderPageSchema,
  }),
  search: defineEndpoint({
    method: 'GET',
    path: '/admin/orders',
    summary: 'Find orders by number or by the phone of their buyer. Without q, list the open ones',
    access: 'operator',
    query: pageQuerySchema.extend({ q: createTextSchema({ min: 0, max: 40 }).optional() }),
    response: orderPageSchema,
  }),
  getDashboard: defineEndpoint({
    method: 'GET',
    path: '/shop/dashboard',
    summary: 'Get the earnings, open orders and stock warnings of the signed-in trader',
    access: 'trader',
    response: dashboardSchema,
  }),
  payDebt: defineEndpoint({
    method: 'POST',
    path: '/shop/debt-payments',
    summary: 'Repay the whole refund debt of the signed-in trader from their wallet',
    access: 'trader',
    idempotency: 'required',
    body: z.object(paymentFields),
    response: z.object({ id: idSchema, amount: z.int() }),
  }),
};
