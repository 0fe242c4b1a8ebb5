import { productEndpoints } from '@qamariya/contracts/catalog';

/** Adds a product to the shop of `trader`, an account created with `roles: ['trader']`. */
export function createProduct(trader, overrides = {}) {
  const body = { title: 'عسل سدر دوعني', price: 10_000, stock: 10, ...overrides };
  return trader.call(productEndpoints.create, { body });
}

export async function getStock(trader, product) {
  const { stock } = await trader.call(productEndpoints.get, { params: { id: product.id } });
  return stock;
}
