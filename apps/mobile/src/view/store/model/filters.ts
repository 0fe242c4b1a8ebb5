import {
  PRODUCT_SORTS,
  type ProductQuery,
  typedOptionalPriceSchema,
} from '@qamariya/contracts/catalog';
import { governorateSchema } from '@qamariya/contracts/geography';
import { formatAmount } from '@qamariya/contracts/money';
import { describeIssue } from '@qamariya/contracts/validation';
import { z } from 'zod';

/** A field is undefined while it has its default. */
export type StoreFilters = Partial<
  Pick<ProductQuery, 'sort' | 'minPrice' | 'maxPrice' | 'governorate' | 'availability'>
>;

export const filterFormSchema = z
  .object({
    sort: z.enum(PRODUCT_SORTS),
    minPrice: typedOptionalPriceSchema,
    maxPrice: typedOptionalPriceSchema,
    governorate: governorateSchema.nullable(),
    inStockOnly: z.boolean(),
  })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    ...describeIssue({ en: 'This is below the lowest price', ar: 'هذا أقل من السعر الأدنى' }),
  })
  .transform(({ sort, minPrice, maxPrice, governorate, inStockOnly }): StoreFilters => ({
    sort: sort === 'relevance' ? undefined : sort,
    minPrice: minPrice ?? undefined,
    maxPrice: maxPrice ?? undefined,
    governorate: governorate ?? undefined,
    availability: inStockOnly ? 'in_stock' : undefined,
  }));

export function createFilterValues({
  sort,
  minPrice,
  maxPrice,
  governorate,
  availability,
}: StoreFilters): z.input<typeof filterFormSchema> {
  return {
    sort: sort ?? 'relevance',
    minPrice: minPrice ? formatAmount(minPrice, 'YER') : '',
    maxPrice: maxPrice ? formatAmount(maxPrice, 'YER') : '',
    governorate: governorate ?? null,
    inStockOnly: availability === 'in_stock',
  };
}
