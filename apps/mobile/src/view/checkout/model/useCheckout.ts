import {
  type Address,
  type CartItem,
  orderEndpoints,
  type PayMethod,
} from '@qamariya/contracts/orders';

import { markCartSubmitted } from '~/entity/cart';
import { cacheOrder, getCheckoutInput } from '~/entity/order';
import { type Payment, usePayment } from '~/entity/payment';
import { setEndpointData } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';

import { useMessages } from './messages';

interface CheckoutBody {
  items: CartItem[];
  payMethod: PayMethod;
  address: Address;
  note: string;
  expectedTotal: number;
}

export function useCheckout(): {
  payment: Payment<typeof orderEndpoints.create>;
  submitCheckout: (body: CheckoutBody) => void;
} {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  const payment = usePayment(orderEndpoints.create, {
    onSuccess({ checkoutId, ...page }) {
      setEndpointData(orderEndpoints.list, getCheckoutInput(checkoutId), page);
      for (const order of page.items) cacheOrder(order);
    },
  });

  function submitCheckout(body: CheckoutBody): void {
    const requiresPin = body.payMethod === 'wallet';
    payment.mutate({
      body,
      requiresPin,
      description: t(requiresPin ? 'walletDescription' : 'cashDescription', {
        total: formatMoney(body.expectedTotal),
      }),
      confirmLabel: t('placeOrder'),
      // The result screen empties the cart, because it also opens for a checkout resolved after a restart.
      receiptPath: `/checkout/:checkoutId?submissionId=${markCartSubmitted()}`,
    });
  }

  return { payment, submitCheckout };
}
