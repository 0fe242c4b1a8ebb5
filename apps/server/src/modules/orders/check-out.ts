import { MAX_AMOUNT, sumBy } from '@qamariya/contracts/money';
import { type LineChange, type orderEndpoints, orderRefusals } from '@qamariya/contracts/orders';
import { addMilliseconds, HOUR_MS } from '@qamariya/contracts/time';

import { lockCartLines, reserveStock } from '#modules/catalog';
import { getDeliveryRoute } from '#modules/coverage';
import type { LockedUser } from '#modules/identity';
import { assertExpectedTotal, authorizeDebit, postEntries, runIdempotent } from '#modules/ledger';
import { getSettings } from '#modules/settings';
import { createId, type RouteReply, type RouteRequest, type Transaction } from '#platform';
import { orders } from '#schema/orders';

import { buildOrder, type Checkout } from './build-order';
import { countOpenCashOrders, reserveOrderNumbers } from './checkout-queries';
import { notifyOrderStatus } from './order-notices';
import { buildOrderReply, type NamedOrder } from './present-order';
import { reviewCart } from './review-cart';

type CreateOrders = typeof orderEndpoints.create;

async function authorizeBuyer(
  tx: Transaction,
  buyer: LockedUser,
  { session, body }: RouteRequest<CreateOrders>
): Promise<void> {
  if (buyer.country !== 'YE') throw orderRefusals.outsideYemen();
  if (body.payMethod === 'cod') return;
  if (body.pinDigest === undefined) throw orderRefusals.pinRequired();
  await authorizeDebit(tx, buyer, {
    session,
    pinDigest: body.pinDigest,
    requiresVerification: true,
  });
}

function assertCartUnchanged(changes: LineChange[]): void {
  if (changes.some(({ cause }) => cause === 'own_shop')) throw orderRefusals.ownShop();
  if (changes.some(({ cause }) => cause !== 'price')) throw orderRefusals.outOfStock({ changes });
  if (changes.length > 0) throw orderRefusals.priceChanged({ changes });
}

function placeOrder(tx: Transaction, order: NamedOrder): void {
  tx.deferInsert(orders, [order]);
  reserveStock(tx, order.items);
  notifyOrderStatus(tx, order, 'buyer');
  if (order.payMethod === 'cod') return;
  postEntries(tx, {
    kind: 'purchase',
    refId: order.id,
    currency: 'YER',
    entries: [
      { account: 'wallet', ownerId: order.buyerId, amount: -order.total },
      { account: 'order_escrow', amount: order.total },
    ],
  });
}

/** Places one order for each shop in the cart, or none. */
export function checkOut(request: RouteRequest<CreateOrders>): Promise<RouteReply<CreateOrders>> {
  const { items, payMethod, address, note, expectedTotal } = request.body;

  return runIdempotent(request, {
    load: (tx) =>
      Promise.all([
        payMethod === 'cod' ? countOpenCashOrders(tx, request.session.userId) : 0,
        reserveOrderNumbers(tx, items),
        getSettings(tx),
        lockCartLines(tx, items),
      ]),

    async execute(tx, buyer, [cashOrderCount, numbers, settings, catalogLines]) {
      await authorizeBuyer(tx, buyer, request);
      const { changes, shopCarts } = reviewCart(items, catalogLines, buyer.id);
      assertCartUnchanged(changes);
      if (payMethod === 'cod' && cashOrderCount + shopCarts.length > settings.maxOpenCashOrders)
        throw orderRefusals.tooManyCashOrders({ limit: settings.maxOpenCashOrders });

      const checkout: Checkout = {
        checkoutId: createId(),
        buyerId: buyer.id,
        buyerName: buyer.fullName,
        payMethod,
        address,
        note,
        createdAt: tx.now,
        expiresAt: addMilliseconds(tx.now, settings.orderAcceptanceHours * HOUR_MS),
      };
      const newOrders: NamedOrder[] = [];
      for (const [index, shopCart] of shopCarts.entries()) {
        const number = numbers[index];
        if (number === undefined)
          throw new Error(`No order number was reserved for shop ${shopCart.shop.id}`);
        const route = await getDeliveryRoute(tx, {
          origin: shopCart.shop.governorate,
          destination: address.governorate,
        });
        newOrders.push(buildOrder(checkout, { ...shopCart, route, number }));
      }

      const total = sumBy(newOrders, (order) => order.total);
      if (total > MAX_AMOUNT) throw orderRefusals.totalTooLarge();
      assertExpectedTotal(expectedTotal, total, 'YER');

      for (const order of newOrders) placeOrder(tx, order);
      const replies = newOrders.map((order) => buildOrderReply(order, 'buyer'));
      return { items: replies, nextCursor: null, checkoutId: checkout.checkoutId };
    },
  });
}
