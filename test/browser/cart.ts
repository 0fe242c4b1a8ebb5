/** Builds the cart line of a product, as its page would. */
export function buildCartLine(product, overrides = {}) {
  const option = product.options.at(-1);
  return {
    productId: product.id,
    optionId: option?.id ?? null,
    optionName: option?.name ?? null,
    qty: 1,
    price: (option ?? product).price,
    title: product.title,
    photo: product.photos[0] ?? null,
    shopId: product.shopId,
    shopName: product.shop?.name ?? 'Wadi Apiaries',
    ...overrides,
  };
}

/** Reloads the page with `lines` saved as the cart of an earlier visit. */
export async function restoreCart(page, lines) {
  await page.evaluate(
    (cart) => localStorage.setItem('cart', cart),
    JSON.stringify({ state: { lines }, version: 0 })
  );
  await page.reload();
}
