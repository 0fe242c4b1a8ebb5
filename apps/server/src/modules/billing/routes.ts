import { billEndpoints, savedNumberEndpoints } from '@qamariya/contracts/billing';

import { buildSinglePage, defineRoute, type Route } from '#platform';

import { catalogRoutes } from './catalog-routes';
import { getAccount } from './get-account';
import { buyBundle, payBill } from './pay';
import { getPayment, presentBillPayment, presentBundlePurchase } from './payments';
import { listSavedNumbers, removeSavedNumber, saveNumber } from './saved-numbers';

export const routes: Route[] = [
  ...catalogRoutes,

  defineRoute(billEndpoints.getAccount, getAccount),
  defineRoute(billEndpoints.payBill, payBill),
  defineRoute(billEndpoints.getBillPayment, async ({ context, session, params, language }) =>
    presentBillPayment(await getPayment(context.db, session.userId, params.id), language)
  ),
  defineRoute(billEndpoints.buyBundle, buyBundle),
  defineRoute(billEndpoints.getBundlePurchase, async ({ context, session, params, language }) =>
    presentBundlePurchase(await getPayment(context.db, session.userId, params.id), language)
  ),

  defineRoute(savedNumberEndpoints.list, async ({ context, session }) =>
    buildSinglePage(await listSavedNumbers(context.db, session.userId))
  ),
  defineRoute(savedNumberEndpoints.save, saveNumber),
  defineRoute(savedNumberEndpoints.remove, async ({ context, session, params }) => {
    await removeSavedNumber(context.db, session.userId, params.id);
    return {};
  }),
];
