import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  defineRefusal,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { MAX_CART_LINES } from '../orders';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const reviewTextSchema = createTextSchema({ min: 0, max: 1000, multiline: true });

export const reviewSchema = z.object({
  id: idSchema,
  productId: idSchema,
  productTitle: z.string(),
  /** The first name only. */
  authorName: z.string(),
  rating: z.int(),
  text: z.string(),
  /** The trader's reply. */
  reply: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Review = Wire<typeof reviewSchema>;

const reviewableProductSchema = z.object({
  productId: idSchema,
  title: z.string(),
  photo: idSchema.nullable(),
  /** The buyer's current review of the product, from any order. */
  review: z.object({ rating: z.int(), text: z.string(), removed: z.boolean() }).nullable(),
});
export type ReviewableProduct = Wire<typeof reviewableProductSchema>;

const publicListTemplate = {
  method: 'GET',
  access: 'public',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(reviewSchema),
} as const;

export const reviewEndpoints = {
  listForProduct: defineEndpoint({
    ...publicListTemplate,
    path: '/products/:id/reviews',
    summary: 'List the reviews of a product, newest first',
  }),
  listForShop: defineEndpoint({
    ...publicListTemplate,
    path: '/shops/:id/reviews',
    summary: 'List the reviews of a shop’s products, newest first',
  }),
  listForOrder: defineEndpoint({
    method: 'GET',
    path: '/orders/:id/reviews',
    summary: 'List the products of a delivered order with the buyer’s reviews',
    access: 'subscriber',
    params: idParamsSchema,
    response: createPageSchema(reviewableProductSchema),
  }),
  save: defineEndpoint({
    method: 'PUT',
    path: '/orders/:id/reviews',
    summary: 'Write or change reviews of the products of a delivered order',
    access: 'subscriber',
    params: idParamsSchema,
    body: z.object({
      items: z
        .array(
          z.object({
            productId: idSchema,
            rating: z.int().min(1).max(5),
            text: reviewTextSchema.default(''),
          })
        )
        .min(1)
        .max(MAX_CART_LINES)
        .refine((items) => new Set(items.map((item) => item.productId)).size === items.length),
    }),
    response: emptySchema,
  }),
  listReceived: defineEndpoint({
    method: 'GET',
    path: '/shop/reviews',
    summary: 'List the reviews of the caller’s shop, newest first',
    access: 'trader',
    query: pageQuerySchema.extend({ filter: z.enum(['unanswered']).optional() }),
    response: createPageSchema(reviewSchema),
  }),
  reply: defineEndpoint({
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: 'Write or change the trader’s reply to a review',
    access: 'trader',
    params: idParamsSchema,
    body: z.object({ text: reviewTextSchema.min(1) }),
    response: emptySchema,
  }),
};

export const reviewRefusals = {
  notDelivered: defineRefusal('review_before_delivery', 409, {
    en: 'You can review an order once it has been delivered',
    ar: 'يمكنك تقييم الطلب بعد استلامه',
  }),
  reviewRemoved: defineRefusal('review_removed', 409, {
    en: 'This review was removed after a report and cannot be changed',
    ar: 'أُزيل هذا التقييم بعد بلاغ ولا يمكن تعديله',
  }),
};
