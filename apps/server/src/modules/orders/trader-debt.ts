import { and, eq, gt, sql } from 'drizzle-orm';

import type { Executor, Transaction } from '#platform';
import { traderDebts } from '#schema/orders';

export async function getTraderDebt(executor: Executor, traderId: string): Promise<number> {
  const [debt] = await executor
    .select()
    .from(traderDebts)
    .where(eq(traderDebts.traderId, traderId));
  return debt?.amount ?? 0;
}

/** The caller then posts the matching `trader_debt` entry. A debt is locked before any wallet. */
export function addTraderDebt(tx: Transaction, traderId: string, amount: number): void {
  tx.defer(
    tx
      .insert(traderDebts)
      .values({ traderId, amount })
      .onConflictDoUpdate({
        target: traderDebts.traderId,
        set: { amount: sql`${traderDebts.amount} + ${amount}` },
      })
  );
}

/** Reduces the debt by at most `maxAmount` and returns the reduction, which the caller posts. */
export async function repayTraderDebt(
  tx: Transaction,
  traderId: string,
  maxAmount: number
): Promise<number> {
  const isOutstanding = and(eq(traderDebts.traderId, traderId), gt(traderDebts.amount, 0));
  const [debt] = await tx.select().from(traderDebts).where(isOutstanding).for('update');
  if (!debt) return 0;

  const repaidAmount = Math.min(debt.amount, maxAmount);
  tx.defer(
    tx
      .update(traderDebts)
      .set({ amount: debt.amount - repaidAmount })
      .where(isOutstanding)
  );
  return repaidAmount;
}
