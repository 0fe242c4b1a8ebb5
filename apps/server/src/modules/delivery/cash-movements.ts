import { sql } from 'drizzle-orm';

import { createId, type Transaction } from '#platform';
import { courierCashMovements, couriers } from '#schema/delivery';

import { updateCourier } from './courier-rows';

type NewMovement = Omit<
  typeof courierCashMovements.$inferInsert,
  'id' | 'cashInHand' | 'createdAt'
>;

/**
 * Changes a courier's cash in hand and returns the id of the movement. The caller posts the
 * opposite `amount` to the courier's `courier_cash` account in the same transaction.
 */
export function recordCashMovement(tx: Transaction, movement: NewMovement): string {
  const { courierId, amount } = movement;
  const id = createId();
  const cashInHand = sql`(select ${couriers.cashInHand} from ${couriers} where ${couriers.id} = ${courierId})`;
  updateCourier(tx, courierId, { cashInHand: sql`${couriers.cashInHand} + ${amount}` });
  tx.defer(
    tx.insert(courierCashMovements).values({ ...movement, id, cashInHand, createdAt: tx.now })
  );
  return id;
}
