import {
  categoryEndpoints,
  favouriteEndpoints,
  productEndpoints,
  productSheetEndpoints,
  shopEndpoints,
} from '@qamariya/contracts/catalog';

import { buildSinglePage, defineRoute, type Route } from '#platform';

import { listActiveCategories, listAllCategories, saveCategory } from './categories';
import { changeSuspension } from './decide-shop';
import { addFavourite, listFavouriteIds, listFavourites, removeFavourite } from './favourites';
import { getProduct } from './get-product';
import { getOwnProduct, listOwnProducts } from './inventory';
import { listProducts } from './list-products';
import { createProduct, updateProduct } from './save-product';
import { exportProducts } from './sheet/export-products';
import { importProducts } from './sheet/import-products';
import { applyForShop, findOwnShop, getPublicShop, updateShop } from './shops';

export const routes: Route[] = [
  defineRoute(productEndpoints.list, ({ context, query }) => listProducts(context, query)),
  defineRoute(productEndpoints.get, ({ context, params }) => getProduct(context, params.id)),
  defineRoute(productEndpoints.create, createProduct),
  defineRoute(productEndpoints.update, (request) => updateProduct(request, request.body)),
  defineRoute(productEndpoints.archive, (request) => updateProduct(request, { active: false })),
  defineRoute(productEndpoints.listMine, ({ context, session, query }) =>
    listOwnProducts(context.db, session.userId, query)
  ),
  defineRoute(productEndpoints.getMine, ({ context, session, params }) =>
    getOwnProduct(context.db, session.userId, params.id)
  ),
  defineRoute(productSheetEndpoints.import, importProducts),
  defineRoute(productSheetEndpoints.export, exportProducts),

  defineRoute(favouriteEndpoints.list, ({ context, session, query }) =>
    listFavourites(context.db, session.userId, query)
  ),
  defineRoute(favouriteEndpoints.listIds, async ({ context, session }) =>
    buildSinglePage(await listFavouriteIds(context.db, session.userId))
  ),
  defineRoute(favouriteEndpoints.add, async ({ context, session, params }) => {
    await addFavourite(context, session.userId, params.id);
    return {};
  }),
  defineRoute(favouriteEndpoints.remove, async ({ context, session, params }) => {
    await removeFavourite(context.db, session.userId, params.id);
    return {};
  }),

  defineRoute(shopEndpoints.apply, applyForShop),
  defineRoute(shopEndpoints.get, ({ context, params }) => getPublicShop(context.db, params.id)),
  defineRoute(shopEndpoints.getMine, async ({ context, session }) => ({
    shop: await findOwnShop(context.db, session.userId),
  })),
  defineRoute(shopEndpoints.update, updateShop),
  defineRoute(shopEndpoints.suspend, ({ context, session, params, body }) =>
    changeSuspension(context, {
      id: params.id,
      operatorId: session.userId,
      action: 'suspend',
      reason: body.reason,
    })
  ),
  defineRoute(shopEndpoints.reinstate, ({ context, session, params }) =>
    changeSuspension(context, {
      id: params.id,
      operatorId: session.userId,
      action: 'reinstate',
      reason: null,
    })
  ),

  defineRoute(categoryEndpoints.list, async ({ context }) =>
    buildSinglePage(await listActiveCategories(context.db))
  ),
  defineRoute(categoryEndpoints.listAll, async ({ context }) =>
    buildSinglePage(await listAllCategories(context.db))
  ),
  defineRoute(categoryEndpoints.create, (request) => saveCategory(request)),
  defineRoute(categoryEndpoints.update, (request) => saveCategory(request, request.params.id)),
];
