import { MINUTE_MS } from '@qamariya/contracts/time';
import { lte } from 'drizzle-orm';

import { processDueRows, type Sweep } from '#platform';
import { orders } from '#schema/orders';

import { transitionOrder } from './transition-order';

export const expiredOrdersSweep: Sweep = {
  name: 'cancel-expired-orders',
  intervalMs: MINUTE_MS,
  run: (context) =>
    processDueRows(
      context,
      (tx) =>
        tx
          .select()
          .from(orders)
          .where(lte(orders.expiresAt, tx.now))
          .orderBy(orders.expiresAt)
          .limit(1)
          .for('no key update', { skipLocked: true }),
      (tx, order) => transitionOrder(tx, order, { action: 'expire', actor: 'system' })
    ),
};
