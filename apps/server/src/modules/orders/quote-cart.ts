import { getLineKey, type orderEndpoints, type Quote } from '@qamariya/contracts/orders';

import { readCartLines } from '#modules/catalog';
import { findDeliveryRoute } from '#modules/coverage';
import type { RouteRequest } from '#platform';

import { reviewCart } from './review-cart';

export async function quoteCart({
  context,
  session,
  body,
}: RouteRequest<typeof orderEndpoints.quote>): Promise<Quote> {
  const { items, governorate: destination } = body;
  const catalogLines = await readCartLines(context.db, items);
  const { changes, shopCarts } = reviewCart(items, catalogLines, session?.userId);
  const stock = Object.fromEntries(
    catalogLines.flatMap((line) => (line?.isAvailable ? [[getLineKey(line), line.stock]] : []))
  );
  if (!destination) return { changes, stock, deliveries: [] };

  const deliveries: Quote['deliveries'] = [];
  for (const { shop } of shopCarts) {
    const route = await findDeliveryRoute(context.db, { origin: shop.governorate, destination });
    deliveries.push({
      shopId: shop.id,
      terms: route ? { fee: route.fee, usualDays: route.usualDays } : null,
    });
  }
  return { changes, stock, deliveries };
}
