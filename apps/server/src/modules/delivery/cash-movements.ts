import { eq, sql } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import { createId, type Transaction } from '#platform';
import { courierCashMovements, couriers, deliveryExceptions as exceptions } from '#schema/delivery';

import { lockCourier, updateCourier } from './courier-rows';
import { type ExceptionRow, updateExceptions } from './exception-rows';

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

/** Takes the reported cash off the courier's debt. What they have handed in returns to their wallet. */
export async function reverseReportedCash(
  tx: Transaction,
  { id, courierId, orderId, amount }: ExceptionRow
): Promise<void> {
  const { cashInHand } = await lockCourier(tx, courierId);
  const reversedAmount = Math.min(amount, cashInHand);
  const paidAmount = amount - reversedAmount;
  if (reversedAmount > 0)
    recordCashMovement(tx, { kind: 'reversal', courierId, orderId, amount: -reversedAmount });
  if (paidAmount > 0)
    updateExceptions(tx, eq(exceptions.id, id), { payeeId: courierId, paidAmount });
  postEntries(tx, {
    kind: 'reversal',
    refId: orderId,
    currency: 'YER',
    entries: [
      { account: 'unmatched_cash', amount: -amount },
      { account: 'courier_cash', ownerId: courierId, amount: reversedAmount },
      { account: 'wallet', ownerId: courierId, amount: paidAmount },
    ],
  });
}
