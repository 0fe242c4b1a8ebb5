import { z } from 'zod';

import { governorateSchema } from '../geography';
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../http';
import { createTextSchema } from '../text';
import {
  MAX_PRICE,
  ownProductSchema,
  productChangesSchema,
  productInputSchema,
  productSchema,
  productSummarySchema,
} from './products';
import { shopSummarySchema } from './shops';

/** `relevance` ranks exact matches of `q` first, and is `newest` without `q`. */
export const PRODUCT_SORTS = ['relevance', 'newest', 'price_asc', 'price_desc', 'rating'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export const INVENTORY_FILTERS = ['active', 'low_stock', 'archived'] as const;
export type InventoryFilter = (typeof INVENTORY_FILTERS)[number];

const searchTextSchema = createTextSchema({ min: 0, max: 100 }).optional();
const priceBoundSchema = z.coerce.number<number>().int().min(0).max(MAX_PRICE).optional();

const productQuerySchema = pageQuerySchema.extend({
  cursor: z.string().max(200).optional(),
  q: searchTextSchema,
  categoryId: idSchema.optional(),
  shopId: idSchema.optional(),
  /** The governorate of the shop. */
  governorate: governorateSchema.optional(),
  minPrice: priceBoundSchema,
  maxPrice: priceBoundSchema,
  availability: z.enum(['in_stock']).optional(),
  sort: z.enum(PRODUCT_SORTS).default('relevance'),
});
export type ProductQuery = z.output<typeof productQuerySchema>;

export const productEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/products',
    summary: 'Browse or search the products of open shops',
    access: 'public',
    query: productQuerySchema,
    response: createPageSchema(productSummarySchema).extend({
      /** The text that was searched in place of a misspelt `q`. */
      correction: z.string().nullable(),
      /** The shops whose name matches `q`, on the first page. */
      shops: z.array(shopSummarySchema),
    }),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/products/:id',
    summary: 'Get a product with its options and shop',
    access: 'public',
    params: idParamsSchema,
    response: productSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product to the caller’s shop',
    access: 'trader',
    body: productInputSchema.extend({
      /** Chosen by the client, so that a retry after a lost reply adds no second product. */
      requestId: idSchema.optional(),
    }),
    response: ownProductSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Edit or restore a product',
    access: 'trader',
    params: idParamsSchema,
    body: productChangesSchema,
    response: ownProductSchema,
  }),
  archive: defineEndpoint({
    method: 'DELETE',
    path: '/products/:id',
    summary: 'Archive a product',
    access: 'trader',
    params: idParamsSchema,
    response: ownProductSchema,
  }),
  listMine: defineEndpoint({
    method: 'GET',
    path: '/shop/products',
    summary: 'List the products of the caller’s shop',
    access: 'trader',
    query: pageQuerySchema.extend({
      filter: z.enum(INVENTORY_FILTERS).default('active'),
      q: searchTextSchema,
    }),
    response: createPageSchema(ownProductSchema),
  }),
  getMine: defineEndpoint({
    method: 'GET',
    path: '/shop/products/:id',
    summary: 'Get a product of the caller’s shop for editing',
    access: 'trader',
    params: idParamsSchema,
    response: ownProductSchema,
  }),
};
