import type { Governorate } from '@qamariya/contracts/geography';
import { sumBy } from '@qamariya/contracts/money';
import {
  type CartItem,
  getLineKey,
  type LineChange,
  orderEndpoints,
  type Quote,
  sumLines,
} from '@qamariya/contracts/orders';

import { type CartLine, useCartLines } from '~/entity/cart';
import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

export interface ReviewedLine extends CartLine {
  stock?: number;
  /** What the buyer must agree to before ordering this line. */
  change?: LineChange;
}

export interface ReviewedShop {
  id: string;
  name: string;
  lines: ReviewedLine[];
  /** Null for an unserved route, and undefined until it is known. */
  terms?: Quote['deliveries'][number]['terms'];
}

interface CartReview {
  items: CartItem[];
  shops: ReviewedShop[];
  goodsTotal: number;
  /** Undefined until every shop is known to deliver to the governorate. */
  deliveryFee: number | undefined;
  hasChanges: boolean;
  quote: EndpointQuery<typeof orderEndpoints.quote>;
}

/** `quote` may predate the latest edit, so a change that the line already reflects is dropped. */
function reviewLine(line: CartLine, quote: Quote | undefined): ReviewedLine {
  const key = getLineKey(line);
  const change = quote?.changes.find((candidate) => getLineKey(candidate) === key);
  const isPending =
    change && (change.cause === 'price' ? change.price !== line.price : change.qty < line.qty);
  return { ...line, stock: quote?.stock[key], change: isPending ? change : undefined };
}

/** Groups the cart by shop and compares it with current prices, stock and delivery routes. */
export function useCartReview(governorate: Governorate | undefined): CartReview {
  const cartLines = useCartLines();
  const items = cartLines.map(({ productId, optionId, qty, price }) => ({
    productId,
    optionId,
    qty,
    price,
  }));
  const quote = useEndpointQuery(
    orderEndpoints.quote,
    { body: { items, governorate } },
    { enabled: items.length > 0, keepPrevious: true }
  );

  const lines = cartLines.map((line) => reviewLine(line, quote.data));
  const shopNames = new Map(lines.map((line) => [line.shopId, line.shopName]));
  const shops = [...shopNames].map(([id, name]) => ({
    id,
    name,
    lines: lines.filter((line) => line.shopId === id),
    terms: quote.data?.deliveries.find((delivery) => delivery.shopId === id)?.terms,
  }));
  const isDeliverable = !quote.isPlaceholderData && shops.every((shop) => shop.terms);

  return {
    items,
    shops,
    goodsTotal: sumLines(lines),
    deliveryFee: isDeliverable ? sumBy(shops, (shop) => shop.terms?.fee ?? 0) : undefined,
    hasChanges: lines.some((line) => line.change),
    quote,
  };
}
