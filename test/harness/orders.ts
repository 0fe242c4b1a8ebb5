import { orderEndpoints } from '@qamariya/contracts/orders';
import { refundEndpoints } from '@qamariya/contracts/refunds';

export const TEST_ADDRESS = {
  governorate: 'YE-SA',
  district: 'حدة',
  landmark: 'خلف مكتب البريد',
  phone: '+967771234567',
};

/** Checks out `lines`, each a product with an optional `qty`, and returns the orders. */
export async function checkOut(buyer, lines, overrides = {}) {
  const body = {
    items: lines.map(({ id, price, qty = 1, optionId }) => ({
      productId: id,
      optionId,
      qty,
      price,
    })),
    payMethod: 'wallet',
    address: TEST_ADDRESS,
    pinDigest: buyer.pinDigest,
    ...overrides,
  };
  return (await buyer.call(orderEndpoints.create, { body })).items;
}

/** Orders one product. `overrides` holds `qty` and any field of the request body. */
export async function placeOrder(buyer, product, { qty, ...overrides } = {}) {
  const [order] = await checkOut(buyer, [{ ...product, qty }], overrides);
  return order;
}

export function getOrder(account, { id }) {
  return account.call(orderEndpoints.get, { params: { id } });
}

export function setOrderStatus(account, { id }, status, fields = {}) {
  return account.call(orderEndpoints.update, { params: { id }, body: { status, ...fields } });
}

/** Accepts an order and marks it ready. */
export async function prepareOrder(trader, order) {
  await setOrderStatus(trader, order, 'accepted');
  return setOrderStatus(trader, order, 'ready');
}

/** Takes a new order to delivery. `courier` must be the only one on duty. */
export async function deliverOrder(
  { trader, courier },
  order,
  { codCollected = order.total } = {}
) {
  await prepareOrder(trader, order);
  await setOrderStatus(courier, order, 'picked_up');
  const proof = order.payMethod === 'cod' ? { codCollected } : { handoverCode: order.handoverCode };
  return setOrderStatus(courier, order, 'delivered', proof);
}

export function requestRefund(buyer, { id }, fields = {}) {
  const body = { reason: 'The jar arrived broken', ...fields };
  return buyer.call(refundEndpoints.create, { params: { id }, body });
}
