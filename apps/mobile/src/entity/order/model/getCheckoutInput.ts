import type { EndpointInput } from '@qamariya/contracts/http';
import type { orderEndpoints } from '@qamariya/contracts/orders';
import { MAX_CART_LINES } from '@qamariya/contracts/orders';

/** The input of `orderEndpoints.list` that selects every order of a checkout. */
export function getCheckoutInput(checkoutId: string): EndpointInput<typeof orderEndpoints.list> {
  return { query: { checkoutId, limit: MAX_CART_LINES } };
}
