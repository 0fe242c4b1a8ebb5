import { productEndpoints } from '@qamariya/contracts/catalog';
import { reviewEndpoints } from '@qamariya/contracts/reviews';

import { placeOrder, prepareOrder, setOrderStatus } from './orders';

/** Adds a product to the shop of `trader`, an account created with `roles: ['trader']`. */
export function createProduct(trader, overrides = {}) {
  const body = { title: 'عسل سدر دوعني', price: 10_000, stock: 10, ...overrides };
  return trader.call(productEndpoints.create, { body });
}

export async function getStock(trader, product) {
  const { stock } = await trader.call(productEndpoints.get, { params: { id: product.id } });
  return stock;
}

/** Takes a cash order for `product` to `delivered`. `courier` must be the only one on duty. */
export async function deliverProduct(product, { buyer, trader, courier }) {
  const order = await placeOrder(buyer, product, { payMethod: 'cod' });
  await prepareOrder(trader, order);
  await setOrderStatus(courier, order, 'picked_up');
  return setOrderStatus(courier, order, 'delivered', { codCollected: order.total });
}

/** Reviews the first product of a delivered order. */
export function writeReview(buyer, order, overrides = {}) {
  const items = [{ productId: order.items[0].productId, rating: 5, ...overrides }];
  return buyer.call(reviewEndpoints.save, { params: { id: order.id }, body: { items } });
}
