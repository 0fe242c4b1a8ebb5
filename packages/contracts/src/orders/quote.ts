import { z } from 'zod';

import { idSchema } from '../http';
import { amountSchema } from '../money';
import { describeIssue } from '../validation';
import { MAX_CART_LINES, MAX_LINE_QUANTITY } from './limits';

export const lineQuantitySchema = z.object({
  productId: idSchema,
  optionId: idSchema.nullable().default(null),
  qty: z.int().min(1).max(MAX_LINE_QUANTITY),
});
export type LineIdentity = Omit<z.output<typeof lineQuantitySchema>, 'qty'>;

export function getLineKey({ productId, optionId }: LineIdentity): string {
  return `${productId}:${optionId ?? ''}`;
}

export function createLinesSchema<Line extends z.ZodType<LineIdentity>>(
  line: Line
): z.ZodArray<Line> {
  return z
    .array(line)
    .min(1)
    .max(MAX_CART_LINES)
    .refine(
      (lines) => new Set(lines.map(getLineKey)).size === lines.length,
      describeIssue({
        en: 'List each product or option once, with its whole quantity',
        ar: 'اذكر كل منتج أو خيار مرة واحدة بكامل كميته',
      })
    );
}

/** `price` is the unit price that the buyer agreed to. */
export const cartItemsSchema = createLinesSchema(
  lineQuantitySchema.extend({ price: amountSchema })
);
export type CartItem = z.output<typeof cartItemsSchema>[number];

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
