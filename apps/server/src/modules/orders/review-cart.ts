import type { CartItem, LineChange, OrderLine } from '@qamariya/contracts/orders';

import type { CatalogLine } from '#modules/catalog';

/** The part of a cart that becomes one order. */
export interface ShopCart {
  shop: CatalogLine['shop'];
  lines: OrderLine[];
}

function findLineChange(
  item: CartItem,
  current: CatalogLine | undefined,
  buyerId: string | undefined
): LineChange | undefined {
  if (!current?.isAvailable) return { ...item, qty: 0, cause: 'unavailable' };
  const { price, stock, shop } = current;
  if (shop.ownerId === buyerId) return { ...item, qty: 0, cause: 'own_shop' };
  if (stock < item.qty) return { ...item, price, qty: stock, cause: 'shortage' };
  return price === item.price ? undefined : { ...item, price, cause: 'price' };
}

/** Compares each of `items` with the entry of `catalogLines` at its index, and groups them by shop. */
export function reviewCart(
  items: readonly CartItem[],
  catalogLines: readonly (CatalogLine | undefined)[],
  buyerId: string | undefined
): { changes: LineChange[]; shopCarts: ShopCart[] } {
  const changes: LineChange[] = [];
  const cartsByShopId = new Map<string, ShopCart>();

  for (const [index, item] of items.entries()) {
    const current = catalogLines[index];
    const change = findLineChange(item, current, buyerId);
    if (change) changes.push(change);
    if (!current) continue;

    const { shop, title, optionName, photoRef } = current;
    const shopCart = cartsByShopId.get(shop.id) ?? { shop, lines: [] };
    shopCart.lines.push({ ...item, title, optionName, photo: photoRef });
    cartsByShopId.set(shop.id, shopCart);
  }
  return { changes, shopCarts: [...cartsByShopId.values()] };
}
