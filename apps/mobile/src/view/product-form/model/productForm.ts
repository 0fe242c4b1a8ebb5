import {
  catalogRefusals,
  optionInputSchema,
  OTHER_CATEGORY,
  type OwnProduct,
  type ProductInput,
  productInputSchema,
  typedOptionalPriceSchema,
  typedPriceSchema,
  typedStockSchema,
} from '@qamariya/contracts/catalog';
import { formatAmount } from '@qamariya/contracts/money';
import { describeIssue } from '@qamariya/contracts/validation';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const typedFields = { price: typedPriceSchema, stock: typedStockSchema };

const typedProductSchema = productInputSchema
  .extend({
    ...typedFields,
    previousPrice: typedOptionalPriceSchema,
    /** It stays with the stock that it was read with, however often the product is refetched. */
    orderedCount: z.int(),
    options: z.array(optionInputSchema.extend(typedFields)),
  })
  .refine(
    ({ price, previousPrice, options }) =>
      previousPrice === null ||
      previousPrice > Math.min(price, ...options.map((option) => option.price)),
    { path: ['previousPrice'], ...describeIssue(catalogRefusals.previousPriceTooLow().text) }
  );

type ProductValues = z.input<typeof typedProductSchema>;
export type ProductBody = ProductInput & { orderedCount: number };
export type ProductFormMethods = UseFormReturn<ProductValues, unknown, ProductBody>;

/** With options, the product's own price and stock fields are hidden and follow the first option. */
export const productFormSchema = z.preprocess((values: ProductValues) => {
  const { price, stock } = values.options[0] ?? values;
  return { ...values, price, stock };
}, typedProductSchema);

export const BLANK_PRODUCT_VALUES: ProductValues = {
  photos: [],
  title: '',
  description: '',
  categoryId: OTHER_CATEGORY.id,
  price: '',
  stock: '',
  previousPrice: '',
  orderedCount: 0,
  options: [],
};

function formatPriceAndStock({
  price,
  stock,
}: Pick<OwnProduct, 'price' | 'stock'>): Pick<ProductValues, 'price' | 'stock'> {
  return { price: formatAmount(price, 'YER'), stock: String(stock) };
}

export function createProductValues(product: OwnProduct): ProductValues {
  return {
    ...product,
    ...formatPriceAndStock(product),
    previousPrice: product.previousPrice === null ? '' : formatAmount(product.previousPrice, 'YER'),
    options: product.options.map((option) => ({ ...option, ...formatPriceAndStock(option) })),
  };
}
