import { orderEndpoints } from '@qamariya/contracts/orders';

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
