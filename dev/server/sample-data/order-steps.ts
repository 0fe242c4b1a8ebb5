import { productEndpoints } from '@qamariya/contracts/catalog';
import {
  addressEndpoints,
  type Order,
  orderEndpoints,
  type OrderStatus,
  type PayMethod,
} from '@qamariya/contracts/orders';
import { HOUR_MS, MINUTE_MS } from '@qamariya/contracts/time';
import { requireRow } from '@qamariya/server/platform';

import type { DevAccount } from '../accounts';
import type { DevServer } from '../dev-server';

/** Products with less stock are not ordered, so that they keep showing as low in stock. */
const MIN_SAMPLE_STOCK = 10;

/** The minutes from checkout to each status. */
const STEP_MINUTES = { accepted: 14, ready: 49, picked_up: 84, delivered: 131 } as const;
const STEPS = Object.keys(STEP_MINUTES) as (keyof typeof STEP_MINUTES)[];

export interface SampleOrder {
  buyer: DevAccount;
  trader: DevAccount;
  courier: DevAccount;
  ageHours: number;
  status: Exclude<OrderStatus, 'cancelled'>;
  payMethod: PayMethod;
  /** The quantity of each product, by its index among the well-stocked products of the shop. */
  quantities: Record<number, number>;
  note?: string;
}

async function checkOut({
  buyer,
  trader,
  payMethod,
  quantities,
  note,
}: SampleOrder): Promise<Order> {
  const [inventory, addresses] = await Promise.all([
    trader.call(productEndpoints.listMine),
    buyer.call(addressEndpoints.list),
  ]);
  const items = inventory.items
    .filter((product) => product.stock >= MIN_SAMPLE_STOCK)
    .flatMap((product, index) => {
      const qty = quantities[index];
      const option = product.options.at(-1);
      return qty
        ? [{ productId: product.id, optionId: option?.id, qty, price: (option ?? product).price }]
        : [];
    });
  const address = requireRow(addresses.items);
  const checkout = await buyer.call(orderEndpoints.create, {
    body: { items, payMethod, address, note, pinDigest: buyer.pinDigest },
  });
  return requireRow(checkout.items);
}

/** Places an order `ageHours` ago, at the buyer's default address, and takes it to `status`. */
export async function createSampleOrder({ clock }: DevServer, sample: SampleOrder): Promise<Order> {
  const ageMs = sample.ageHours * HOUR_MS;
  const order = await clock.runInPast(ageMs, () => checkOut(sample));
  const proof = order.handoverCode
    ? { handoverCode: order.handoverCode }
    : { codCollected: order.total };

  for (const status of STEPS.slice(0, STEPS.findIndex((step) => step === sample.status) + 1)) {
    const actor = status === 'accepted' || status === 'ready' ? sample.trader : sample.courier;
    const body = { status, ...(status === 'delivered' && proof) };
    await clock.runInPast(ageMs - STEP_MINUTES[status] * MINUTE_MS, () =>
      actor.call(orderEndpoints.update, { params: { id: order.id }, body })
    );
  }
  return order;
}
