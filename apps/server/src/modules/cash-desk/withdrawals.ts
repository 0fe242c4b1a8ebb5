import {
  type cashEndpoints,
  cashRefusals,
  MAX_OPEN_WITHDRAWALS,
  WITHDRAWAL_CODE_LENGTH,
} from '@qamariya/contracts/cash-desk';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@qamariya/contracts/time';
import { and, desc, eq, lte, sum } from 'drizzle-orm';

import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { getSettings } from '#modules/settings';
import {
  type Executor,
  generateCode,
  type Holding,
  processDueRows,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { cashOperations } from '#schema/cash-desk';

import { describeExpiredWithdrawal } from './notice-texts';
import {
  applyAction,
  insertOperation,
  isOpenWithdrawal,
  lockOperation,
  matchesType,
  notifyCustomer,
  type OperationRow,
  type WalletOperation,
} from './operation-rows';
import { presentCustomerReceipt } from './receipts';

type CreateWithdrawal = typeof cashEndpoints.createWithdrawal;
type CancelWithdrawal = typeof cashEndpoints.cancelWithdrawal;

export function listOpenWithdrawals(executor: Executor, userId: string): Promise<OperationRow[]> {
  return executor
    .select()
    .from(cashOperations)
    .where(and(eq(cashOperations.userId, userId), isOpenWithdrawal))
    .orderBy(desc(cashOperations.createdAt));
}

export function createWithdrawal(
  request: RouteRequest<CreateWithdrawal>
): Promise<RouteReply<CreateWithdrawal>> {
  const { amount, currency, expectedTotal } = request.body;
  return runPayment(request, {
    // The teller checks the ID at the counter.
    requiresVerification: false,
    async execute(tx, customer) {
      assertExpectedTotal(expectedTotal, amount, currency);
      const openWithdrawals = await listOpenWithdrawals(tx, customer.id);
      if (openWithdrawals.length >= MAX_OPEN_WITHDRAWALS) throw cashRefusals.tooManyVouchers();

      const { withdrawalExpiryHours } = await getSettings(tx);
      const withdrawal = await insertOperation(tx, {
        type: 'withdrawal',
        status: 'pending',
        amount,
        currency,
        userId: customer.id,
        voucherCode: generateCode(WITHDRAWAL_CODE_LENGTH),
        expiresAt: addMilliseconds(tx.now, withdrawalExpiryHours * HOUR_MS),
      });
      postEntries(tx, {
        kind: 'withdrawal',
        refId: withdrawal.id,
        currency,
        entries: [
          { account: 'wallet', ownerId: customer.id, amount: -amount },
          { account: 'withdrawals_payable', amount },
        ],
      });
      return presentCustomerReceipt(withdrawal);
    },
  });
}

function refundWithdrawal(
  tx: Transaction,
  { id, userId, amount, currency }: WalletOperation
): void {
  postEntries(tx, {
    kind: 'refund',
    refId: id,
    currency,
    entries: [
      { account: 'withdrawals_payable', amount: -amount },
      { account: 'wallet', ownerId: userId, amount },
    ],
  });
}

export function cancelWithdrawal({
  context,
  session,
  params,
}: RouteRequest<CancelWithdrawal>): Promise<RouteReply<CancelWithdrawal>> {
  return runTransaction(context, async (tx) => {
    const withdrawal = await lockOperation<WalletOperation>(
      tx,
      params.id,
      matchesType('withdrawal'),
      eq(cashOperations.userId, session.userId)
    );
    // A retry after a lost reply gets the same result.
    if (withdrawal.status === 'cancelled') return presentCustomerReceipt(withdrawal);

    const cancelled = applyAction(tx, withdrawal, { action: 'cancel', actor: 'customer' });
    refundWithdrawal(tx, withdrawal);
    return presentCustomerReceipt(cancelled);
  });
}

function expireWithdrawal(tx: Transaction, withdrawal: WalletOperation): void {
  applyAction(tx, withdrawal, { action: 'expire', actor: 'system' });
  refundWithdrawal(tx, withdrawal);
  notifyCustomer(tx, withdrawal, describeExpiredWithdrawal(withdrawal));
}

async function lockNextExpiredWithdrawal(tx: Transaction): Promise<WalletOperation[]> {
  const rows = await tx
    .select()
    .from(cashOperations)
    .where(and(isOpenWithdrawal, lte(cashOperations.expiresAt, tx.now)))
    .limit(1)
    .for('no key update', { skipLocked: true });
  return rows as WalletOperation[];
}

export const expiredWithdrawalsSweep: Sweep = {
  name: 'expire-withdrawals',
  intervalMs: MINUTE_MS,
  run: (context) => processDueRows(context, lockNextExpiredWithdrawal, expireWithdrawal),
};

export const withdrawalsHolding: Holding = {
  account: 'withdrawals_payable',
  sumOpenItems: (executor) =>
    executor
      .select({
        currency: cashOperations.currency,
        amount: sum(cashOperations.amount).mapWith(Number),
      })
      .from(cashOperations)
      .where(isOpenWithdrawal)
      .groupBy(cashOperations.currency),
};
