import { z } from 'zod';

import { idSchema, type Wire } from '../http';
import { localizedTextSchema } from '../language';
import { createTextSchema, foldText } from '../text';
import { describeIssue } from '../validation';
import { ratingFields, shopSummarySchema } from './shops';

export const MAX_PRODUCT_PHOTOS = 5;
export const MAX_PRODUCT_OPTIONS = 20;
export const MAX_PRICE = 100_000_000;
export const MAX_STOCK = 1_000_000_000;
/** A product or option with this many units or fewer is low in stock. */
export const LOW_STOCK_THRESHOLD = 5;

const optionSchema = z.object({ id: idSchema, name: z.string(), price: z.int(), stock: z.int() });
export type ProductOption = Wire<typeof optionSchema>;

/** With options, `price` is their lowest price and `stock` is their total. */
export const productSummarySchema = z.object({
  id: idSchema,
  shopId: idSchema,
  title: z.string(),
  price: z.int(),
  /** Some option costs more than `price`. */
  hasPriceRange: z.boolean(),
  previousPrice: z.int().nullable(),
  stock: z.int(),
  photos: z.array(idSchema),
  active: z.boolean(),
  ...ratingFields,
});
export type ProductSummary = Wire<typeof productSummarySchema>;

const describedProductSchema = productSummarySchema.extend({
  description: z.string(),
  categoryId: idSchema,
});

export const productSchema = describedProductSchema.extend({
  options: z.array(optionSchema),
  shop: shopSummarySchema,
});
export type Product = Wire<typeof productSchema>;

/** A product as its trader sees it. `orderedCount` is the units ever ordered, less those returned. */
export const ownProductSchema = describedProductSchema.extend({
  options: z.array(optionSchema.extend({ orderedCount: z.int() })),
  orderedCount: z.int(),
  /** Why an operator removed the product from the store. */
  removalReason: localizedTextSchema.nullable(),
});
export type OwnProduct = Wire<typeof ownProductSchema>;

export const priceSchema = z.int().min(1).max(MAX_PRICE);
export const stockSchema = z.int().min(0).max(MAX_STOCK);

/**
 * The `orderedCount` that the trader read together with the stock being edited. Units ordered since
 * are subtracted from the new `stock`, so an edit never overwrites a sale and is safe to repeat.
 */
const orderedCountSchema = z.int().min(0).optional();

export const optionInputSchema = z.object({
  /** Omitted for a new option. */
  id: idSchema.optional(),
  name: createTextSchema({ max: 40 }),
  price: priceSchema,
  stock: stockSchema,
  orderedCount: orderedCountSchema,
});

export const productInputSchema = z.object({
  title: createTextSchema({ max: 120 }),
  description: createTextSchema({ min: 0, max: 2000, multiline: true }).optional(),
  categoryId: idSchema.optional(),
  price: priceSchema,
  previousPrice: priceSchema.nullish(),
  stock: stockSchema,
  options: z
    .array(optionInputSchema)
    .max(MAX_PRODUCT_OPTIONS)
    .refine(
      (options) => new Set(options.map(({ name }) => foldText(name))).size === options.length,
      describeIssue({ en: 'Give each option a different name', ar: 'اكتب اسماً مختلفاً لكل خيار' })
    )
    .optional(),
  photos: z.array(idSchema).max(MAX_PRODUCT_PHOTOS).optional(),
});
export type ProductInput = z.output<typeof productInputSchema>;

export const productChangesSchema = productInputSchema
  .extend({ orderedCount: orderedCountSchema, active: z.boolean() })
  .partial();
export type ProductChanges = z.output<typeof productChangesSchema>;
