import { addressEndpoints, orderEndpoints } from '@qamariya/contracts/orders';

import { buildSinglePage, defineRoute, type Route } from '#platform';

import { createAddress, deleteAddress, listAddresses, updateAddress } from './addresses';
import { checkOut } from './check-out';
import { getDashboard } from './get-dashboard';
import { listBuyerOrders, listShopOrders, searchOrders } from './list-orders';
import { payDebt } from './pay-debt';
import { presentOrder } from './present-order';
import { quoteCart } from './quote-cart';

// The delivery module serves `orderEndpoints.update`, because a status change also affects a job.
export const routes: Route[] = [
  defineRoute(orderEndpoints.quote, quoteCart),
  defineRoute(orderEndpoints.create, checkOut),
  defineRoute(orderEndpoints.list, listBuyerOrders),
  defineRoute(orderEndpoints.get, (request) =>
    presentOrder(request.context.db, request.params.id, request)
  ),
  defineRoute(orderEndpoints.listForShop, listShopOrders),
  defineRoute(orderEndpoints.search, searchOrders),
  defineRoute(orderEndpoints.getDashboard, ({ context, session }) =>
    getDashboard(context, session.userId)
  ),
  defineRoute(orderEndpoints.payDebt, payDebt),
  defineRoute(addressEndpoints.list, async ({ context, session }) =>
    buildSinglePage(await listAddresses(context.db, session.userId))
  ),
  defineRoute(addressEndpoints.create, ({ context, session, body }) =>
    createAddress(context, session.userId, body)
  ),
  defineRoute(addressEndpoints.update, ({ context, session, params, body }) =>
    updateAddress(context, session.userId, { ...body, id: params.id })
  ),
  defineRoute(addressEndpoints.remove, async ({ context, session, params }) => {
    await deleteAddress(context, session.userId, params.id);
    return {};
  }),
];
