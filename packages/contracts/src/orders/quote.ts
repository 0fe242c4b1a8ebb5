import { z } from 'zod';

import { idSchema } from '../http';
import { amountSchema } from '../money';
import { describeIssue } from '../validation';
import { MAX_CART_LINES, MAX_LINE_QUANTITY } from './limits';

const cartItemSchema = z.object({
  productId: idSchema,
  optionId: idSchema.nullable().default(null),
  qty: z.int().min(1).max(MAX_LINE_QUANTITY),
  /** The unit price that the buyer agreed to. */
  price: amountSchema,
});
export type CartItem = z.output<typeof cartItemSchema>;

export function getLineKey({
  productId,
  optionId,
}: Pick<CartItem, 'productId' | 'optionId'>): string {
  return `${productId}:${optionId ?? ''}`;
}

export const cartItemsSchema = z
  .array(cartItemSchema)
  .min(1)
  .max(MAX_CART_LINES)
  .refine(
    (items) => new Set(items.map(getLineKey)).size === items.length,
    describeIssue({
      en: 'List each product or option once, with its whole quantity',
      ar: 'اذكر كل منتج أو خيار مرة واحدة بكامل كميته',
    })
  );

/** A line that cannot be ordered as the buyer last saw it. */
const lineChangeSchema = z.object({
  productId: idSchema,
  optionId: idSchema.nullable(),
  /** The current unit price. */
  price: z.int(),
  /** How many of the requested units can be ordered. */
  qty: z.int(),
  cause: z.enum(['unavailable', 'own_shop', 'shortage', 'price']),
});
export type LineChange = z.infer<typeof lineChangeSchema>;

export const quoteSchema = z.object({
  changes: z.array(lineChangeSchema),
  /** The stock of each line that is on sale, by `getLineKey`. */
  stock: z.record(z.string(), z.int()),
  /** One entry a shop when a governorate is given. `terms` is null for an unserved route. */
  deliveries: z.array(
    z.object({
      shopId: idSchema,
      terms: z.object({ fee: z.int(), usualDays: z.int() }).nullable(),
    })
  ),
});
export type Quote = z.infer<typeof quoteSchema>;
