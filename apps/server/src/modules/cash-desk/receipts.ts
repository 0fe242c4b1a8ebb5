import {
  CASH_TRANSITIONS,
  type CashActor,
  type cashDeskEndpoints,
  type cashEndpoints,
} from '@qamariya/contracts/cash-desk';
import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { listActions } from '@qamariya/contracts/state-machine';
import { and, eq, getTableColumns, inArray, ne, or, type SQL, sql } from 'drizzle-orm';

import { selectBranchName } from '#modules/branches';
import { selectUserName } from '#modules/identity';
import {
  type Context,
  type Executor,
  requireRow,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { cashOperations } from '#schema/cash-desk';
import { remittances } from '#schema/remittances';

import { matchesType, type OperationRow } from './operation-rows';

export type OperationReply = RouteReply<typeof cashDeskEndpoints.createDeposit>;
type CustomerReply = RouteReply<typeof cashEndpoints.getReceipt>;
type ReceiptRow = OperationRow & { branchName?: string | null };

/** A customer sees a reversal only once it has debited the wallet. */
export const isCompletedReversal = and(
  matchesType('reversal'),
  eq(cashOperations.status, 'completed')
);

export function presentOperation(operation: OperationRow): OperationReply {
  const { id, type, status, amount, currency, createdAt, effectiveAt } = operation;
  return { id, type, status, amount, currency, createdAt, effectiveAt };
}

function presentReceipt(row: ReceiptRow, actor: CashActor): Omit<CustomerReply, 'voucher'> {
  return {
    ...presentOperation(row),
    branchName: row.branchName ?? null,
    reason: row.rejectionReason ?? row.reversalReason,
    actions: listActions(CASH_TRANSITIONS[row.type], { from: row.status, actor }),
  };
}

export function presentCustomerReceipt(row: ReceiptRow): CustomerReply {
  const { status, voucherCode: code, expiresAt } = row;
  return {
    ...presentReceipt(row, 'customer'),
    voucher: status === 'pending' && code && expiresAt ? { code, expiresAt } : null,
  };
}

export async function getCustomerReceipt({
  context,
  session,
  params,
  language,
}: RouteRequest<typeof cashEndpoints.getReceipt>): Promise<CustomerReply> {
  const rows = await context.db
    .select({
      ...getTableColumns(cashOperations),
      branchName: selectBranchName(cashOperations.branchId, language),
    })
    .from(cashOperations)
    .where(
      and(
        eq(cashOperations.id, params.id),
        eq(cashOperations.userId, session.userId),
        or(inArray(cashOperations.type, ['deposit', 'withdrawal']), isCompletedReversal)
      )
    );
  return presentCustomerReceipt(requireRow(rows));
}

/** Builds the name of the wallet's owner or, for a pickup, of the remittance's receiver. */
export function selectCustomerName(language: Language): SQL<string> {
  const receiverName = sql`(select coalesce(nullif(paid.receiver_name, ''), ${CLOSED_ACCOUNT_NAME[language]})
    from ${remittances} paid where paid.id = ${cashOperations.remittanceId})`;
  return sql`coalesce(${receiverName}, ${selectUserName(cashOperations.userId, language)})`;
}

/** Returns the id of the pending or completed reversal of `depositId`, if there is one. */
export async function findReversalId(
  executor: Executor,
  depositId: string
): Promise<string | null> {
  const [reversal] = await executor
    .select({ id: cashOperations.id })
    .from(cashOperations)
    .where(and(eq(cashOperations.depositId, depositId), ne(cashOperations.status, 'rejected')));
  return reversal?.id ?? null;
}

export async function getTellerReceipt(
  { db, keyring }: Context,
  id: string,
  { operatorId, language }: { operatorId: string; language: Language },
  condition?: SQL
): Promise<RouteReply<typeof cashDeskEndpoints.getReceipt>> {
  const [rows, reversalId] = await Promise.all([
    db
      .select({
        operation: cashOperations,
        names: {
          branchName: selectBranchName(cashOperations.branchId, language),
          customerName: selectCustomerName(language),
          tellerName: selectUserName(cashOperations.tellerId, language),
          deciderName: selectUserName(cashOperations.deciderId, language),
        },
      })
      .from(cashOperations)
      .where(and(eq(cashOperations.id, id), condition)),
    findReversalId(db, id),
  ]);
  const { operation, names } = requireRow(rows);
  const { userId, tellerId, depositId, payeeIdType, encryptedPayeeIdNumber } = operation;
  const receipt = presentReceipt(operation, 'operator');
  const isReadOnly = reversalId !== null || userId === operatorId;

  return {
    ...receipt,
    ...names,
    actions: isReadOnly ? [] : receipt.actions,
    payeeId:
      payeeIdType && encryptedPayeeIdNumber
        ? { type: payeeIdType, number: keyring.decrypt(encryptedPayeeIdNumber).toString() }
        : null,
    depositId,
    reversalId,
    involvesCaller: [userId, tellerId].includes(operatorId),
  };
}
