import { categoryEndpoints, productEndpoints, shopEndpoints } from '@qamariya/contracts/catalog';

import { buildSinglePage, defineRoute, type Route } from '#platform';

import { listActiveCategories, listAllCategories, saveCategory } from './categories';
import { getProduct } from './get-product';
import { createProduct, updateProduct } from './save-product';
import { changeSuspension } from './shop-queue';
import { applyForShop, findOwnShop, getPublicShop, updateShop } from './shops';

export const routes: Route[] = [
  defineRoute(productEndpoints.get, ({ context, params }) => getProduct(context, params.id)),
  defineRoute(productEndpoints.create, createProduct),
  defineRoute(productEndpoints.update, (request) => updateProduct(request, request.body)),
  defineRoute(productEndpoints.archive, (request) => updateProduct(request, { active: false })),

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
