import { courierCashEndpoints, trackingEndpoints } from '@qamariya/contracts/delivery';
import { HOUR_MS } from '@qamariya/contracts/time';

import type { DevServer } from '../../dev-server';
import { getMainBranch } from '../../reference-data/branches';
import { createSampleOrder, type SampleOrder } from '../order-steps';
import type { People } from '../people';

interface DeliveredOrder extends Pick<SampleOrder, 'ageHours' | 'payMethod' | 'quantities'> {
  buyer: keyof People;
  rating?: number;
  /** Where the courier hands in all of their cash after this order. */
  handIn?: 'branch' | 'wallet';
}

/** A fortnight of orders from the test trader's shop, oldest first. */
const DELIVERED_ORDERS: DeliveredOrder[] = [
  { ageHours: 315, buyer: 'regular', payMethod: 'cod', quantities: { 2: 2 }, rating: 5 },
  { ageHours: 291, buyer: 'advertiser', payMethod: 'cod', quantities: { 5: 2, 7: 1 } },
  { ageHours: 267, buyer: 'unverified', payMethod: 'cod', quantities: { 4: 1 }, rating: 4 },
  { ageHours: 243, buyer: 'regular', payMethod: 'wallet', quantities: { 6: 2 }, rating: 5 },
  { ageHours: 219, buyer: 'advertiser', payMethod: 'cod', quantities: { 0: 1 }, handIn: 'branch' },
  { ageHours: 195, buyer: 'advertiser', payMethod: 'cod', quantities: { 1: 2, 2: 2 }, rating: 5 },
  { ageHours: 171, buyer: 'unverified', payMethod: 'cod', quantities: { 5: 2 }, handIn: 'wallet' },
  { ageHours: 147, buyer: 'advertiser', payMethod: 'wallet', quantities: { 5: 2 } },
  { ageHours: 123, buyer: 'regular', payMethod: 'cod', quantities: { 3: 2, 4: 1 }, rating: 4 },
  { ageHours: 99, buyer: 'unverified', payMethod: 'cod', quantities: { 2: 1 }, rating: 5 },
  { ageHours: 75, buyer: 'advertiser', payMethod: 'cod', quantities: { 6: 3 }, handIn: 'branch' },
  { ageHours: 51, buyer: 'regular', payMethod: 'wallet', quantities: { 5: 2, 7: 2 }, rating: 5 },
  { ageHours: 27, buyer: 'regular', payMethod: 'cod', quantities: { 1: 2, 7: 1 } },
  { ageHours: 5, buyer: 'advertiser', payMethod: 'cod', quantities: { 0: 1, 2: 1 }, rating: 5 },
  { ageHours: 4, buyer: 'regular', payMethod: 'wallet', quantities: { 2: 1 } },
];

async function handInCash(
  server: DevServer,
  { courier, operator }: People,
  method: 'branch' | 'wallet',
  amount: number
): Promise<unknown> {
  if (method === 'wallet')
    return courier.call(courierCashEndpoints.handInFromWallet, {
      body: { amount, pinDigest: courier.pinDigest },
    });
  const branch = await getMainBranch(server);
  return operator.call(courierCashEndpoints.handInAtBranch, {
    params: { id: courier.id },
    body: { amount, branchId: branch.id },
  });
}

export async function loadDeliveredOrders(server: DevServer, people: People): Promise<void> {
  const { trader, courier } = people;
  let cashInHand = 0;
  for (const { rating, handIn, ...sample } of DELIVERED_ORDERS) {
    const buyer = people[sample.buyer];
    const { id, total } = await createSampleOrder(server, {
      ...sample,
      status: 'delivered',
      buyer,
      trader,
      courier,
    });
    if (sample.payMethod === 'cod') cashInHand += total;

    await server.clock.runInPast((sample.ageHours - 3) * HOUR_MS, async () => {
      if (rating) await buyer.call(trackingEndpoints.rate, { params: { id }, body: { rating } });
      if (handIn) await handInCash(server, people, handIn, cashInHand);
    });
    if (handIn) cashInHand = 0;
  }
}
