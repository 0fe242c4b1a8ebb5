import {
  CASH_TRANSITIONS,
  type CashAction,
  type CashActor,
  type CashOperationType,
  cashRefusals,
} from '@qamariya/contracts/cash-desk';
import type { LocalizedText } from '@qamariya/contracts/language';
import type { Currency } from '@qamariya/contracts/money';
import { getNextState } from '@qamariya/contracts/state-machine';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import { listWallets } from '#modules/ledger';
import { sendNotice } from '#modules/notices';
import {
  createId,
  type Executor,
  requireRow,
  type Transaction,
  TransactionRestart,
} from '#platform';
import { cashOperations } from '#schema/cash-desk';

export type OperationRow = typeof cashOperations.$inferSelect;

/** A deposit, reversal or withdrawal. Each has a customer. */
export type WalletOperation = OperationRow & { userId: string };

/** A deposit or reversal. Each has a customer and a branch. */
export type TillOperation = WalletOperation & { branchId: string };

type NewOperation = Omit<typeof cashOperations.$inferInsert, 'id' | 'createdAt' | 'effectiveAt'>;

export function matchesType(type: CashOperationType): SQL {
  return eq(cashOperations.type, type);
}

export const isOpenWithdrawal = and(
  matchesType('withdrawal'),
  eq(cashOperations.status, 'pending')
);

export async function insertOperation<Values extends NewOperation>(
  tx: Transaction,
  values: Values
): Promise<OperationRow & Values> {
  const [row] = await tx
    .insert(cashOperations)
    .values({ ...values, id: createId(), createdAt: tx.now, effectiveAt: tx.now })
    .onConflictDoNothing({
      target: cashOperations.voucherCode,
      where: isNotNull(cashOperations.voucherCode),
    })
    .returning();
  if (!row) throw new TransactionRestart('The generated voucherCode is already in use');
  return { ...row, ...values };
}

/** Locks the operation that matches `conditions`, which must imply the type `Row`. */
export async function lockOperation<Row extends OperationRow>(
  tx: Transaction,
  id: string,
  ...conditions: SQL[]
): Promise<Row> {
  const rows = await tx
    .select()
    .from(cashOperations)
    .where(and(eq(cashOperations.id, id), ...conditions))
    .for('no key update');
  return requireRow(rows) as Row;
}

/** Applies a transition to a locked operation and returns the updated row. */
export function applyAction<Row extends OperationRow>(
  tx: Transaction,
  operation: Row,
  { action, actor }: { action: CashAction; actor: CashActor },
  extraChanges: Partial<OperationRow> = {}
): Row {
  const { id, type, status: from } = operation;
  const changes = {
    ...extraChanges,
    status: getNextState(CASH_TRANSITIONS[type], { from, action, actor }),
    effectiveAt: from === 'pending' ? tx.now : operation.effectiveAt,
  };
  tx.defer(tx.update(cashOperations).set(changes).where(eq(cashOperations.id, id)));
  return { ...operation, ...changes };
}

export function notifyCustomer(
  tx: Transaction,
  { id, userId }: WalletOperation,
  text: LocalizedText
): void {
  sendNotice(tx, { userId, kind: 'money', text, path: `/cash/${id}` });
}

export async function assertWalletNotFrozen(
  executor: Executor,
  { userId, currency }: { userId: string; currency: Currency }
): Promise<void> {
  const wallets = await listWallets(executor, userId);
  if (wallets.some((wallet) => wallet.currency === currency && wallet.frozen))
    throw cashRefusals.customerFrozen();
}
