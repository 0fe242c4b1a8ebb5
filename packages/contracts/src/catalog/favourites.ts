import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../http';
import { productSummarySchema } from './products';

export const MAX_FAVOURITES = 200;

export const favouriteEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/favourites',
    summary: 'List the caller’s favourite products',
    access: 'subscriber',
    query: pageQuerySchema,
    response: createPageSchema(productSummarySchema),
  }),
  listIds: defineEndpoint({
    method: 'GET',
    path: '/favourites/ids',
    summary: 'List the ids of all of the caller’s favourite products',
    access: 'subscriber',
    response: createPageSchema(idSchema),
  }),
  add: defineEndpoint({
    method: 'PUT',
    path: '/favourites/:id',
    summary: 'Add a product to the favourites',
    access: 'subscriber',
    params: idParamsSchema,
    response: emptySchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/favourites/:id',
    summary: 'Remove a product from the favourites',
    access: 'subscriber',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
