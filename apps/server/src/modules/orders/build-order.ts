import type { ManagedRoute } from '@qamariya/contracts/coverage';
import { calculateShare } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS, sumLines } from '@qamariya/contracts/orders';

import { createId, generateCode } from '#platform';

import type { NamedOrder } from './present-order';
import type { ShopCart } from './review-cart';

const HANDOVER_CODE_LENGTH = 4;

/** What the orders of one checkout share. */
export type Checkout = Pick<
  NamedOrder,
  | 'checkoutId'
  | 'buyerId'
  | 'buyerName'
  | 'payMethod'
  | 'address'
  | 'note'
  | 'createdAt'
  | 'expiresAt'
>;

export function buildOrder(
  checkout: Checkout,
  { shop, lines, route, number }: ShopCart & { route: ManagedRoute; number: number }
): NamedOrder {
  const goodsTotal = sumLines(lines);
  const total = goodsTotal + route.fee;
  const isPrepaid = checkout.payMethod === 'wallet';
  return {
    ...checkout,
    id: createId(),
    number,
    status: 'placed',
    shopId: shop.id,
    shopName: shop.name,
    traderId: shop.ownerId,
    items: lines,
    total,
    commission: calculateShare(goodsTotal, COMMISSION_BASIS_POINTS),
    escrowAmount: isPrepaid ? total : 0,
    handoverCode: isPrepaid ? generateCode(HANDOVER_CODE_LENGTH) : null,
    origin: route.origin,
    destination: route.destination,
    deliveryFee: route.fee,
    courierPay: route.courierPay,
    usualDays: route.usualDays,
    debtRepaid: 0,
    courierId: null,
    codCollected: null,
    cancelCause: null,
    cancelReason: null,
    acceptedAt: null,
    readyAt: null,
    pickedUpAt: null,
    deliveredAt: null,
    cancelledAt: null,
    settledAt: null,
  };
}
