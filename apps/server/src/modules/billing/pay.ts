import { type billEndpoints, billingRefusals } from '@qamariya/contracts/billing';

import type { RouteReply, RouteRequest } from '#platform';

import { findBundle } from './bundles';
import { presentBillPayment, presentBundlePurchase } from './payments';
import { resolveAccount } from './providers';
import { runBillerPayment } from './run-biller-payment';

type PayBill = typeof billEndpoints.payBill;
type BuyBundle = typeof billEndpoints.buyBundle;

export function payBill(request: RouteRequest<PayBill>): Promise<RouteReply<PayBill>> {
  const { amount } = request.body;
  return runBillerPayment(request, {
    presentPayment: presentBillPayment,
    async resolvePurchase(tx) {
      const account = await resolveAccount(tx, request.body);
      const { minAmount, maxAmount } = account.provider;
      if (amount < minAmount || amount > maxAmount) {
        throw billingRefusals.amountOutOfRange({ minAmount, maxAmount });
      }
      return { amount, bundle: null, ...account };
    },
  });
}

export function buyBundle(request: RouteRequest<BuyBundle>): Promise<RouteReply<BuyBundle>> {
  const { bundleId, number } = request.body;
  return runBillerPayment(request, {
    presentPayment: presentBundlePurchase,
    async resolvePurchase(tx) {
      const bundle = await findBundle(tx, bundleId);
      if (!bundle?.active) throw billingRefusals.bundleUnavailable();
      const { id, operator, code, name, price, validityDays } = bundle;
      const account = await resolveAccount(tx, { provider: operator, accountNo: number });
      return { ...account, amount: price, bundle: { id, code, name, validityDays } };
    },
  });
}
