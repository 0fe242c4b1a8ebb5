import {
  CASH_TRANSITIONS,
  type cashDeskEndpoints,
  cashRefusals,
} from '@qamariya/contracts/cash-desk';
import { queueRefusals } from '@qamariya/contracts/queues';
import { getNextState } from '@qamariya/contracts/state-machine';

import { postEntries } from '#modules/ledger';
import { appendReason } from '#modules/notices';
import { type RouteReply, type RouteRequest, runTransaction, type Transaction } from '#platform';

import { auditOperation } from './audit-operation';
import { describeReversal } from './notice-texts';
import {
  applyAction,
  insertOperation,
  lockOperation,
  matchesType,
  notifyCustomer,
  type TillOperation,
} from './operation-rows';
import { findReversalId, presentOperation } from './receipts';

type RequestReversal = typeof cashDeskEndpoints.requestReversal;

const REVERSE = { action: 'reverse', actor: 'operator' } as const;

function lockDeposit(tx: Transaction, depositId: string): Promise<TillOperation> {
  return lockOperation(tx, depositId, matchesType('deposit'));
}

export function requestReversal({
  context,
  session,
  params,
  body,
}: RouteRequest<RequestReversal>): Promise<RouteReply<RequestReversal>> {
  return runTransaction(context, async (tx) => {
    const { id, status, userId, branchId, amount, currency } = await lockDeposit(tx, params.id);
    if (userId === session.userId) throw queueRefusals.ownCase();
    // Refuses a deposit that approval could not reverse. Its status changes only at approval.
    getNextState(CASH_TRANSITIONS.deposit, { from: status, ...REVERSE });
    if (await findReversalId(tx, id)) throw cashRefusals.reversalPending();

    const reversal = await insertOperation(tx, {
      type: 'reversal',
      status: 'pending',
      amount,
      currency,
      userId,
      branchId,
      tellerId: session.userId,
      requiresApproval: true,
      depositId: id,
      reversalReason: body.reason,
    });
    auditOperation(tx, session.userId, reversal);
    return presentOperation(reversal);
  });
}

/** The only debit without the owner's PIN. It is refused when the money has been spent. */
export async function reverseDeposit(
  tx: Transaction,
  depositId: string,
  reversal: TillOperation
): Promise<void> {
  const { id, userId, branchId, amount, currency, reversalReason } = reversal;
  applyAction(tx, await lockDeposit(tx, depositId), REVERSE);
  postEntries(tx, {
    kind: 'reversal',
    refId: id,
    currency,
    entries: [
      { account: 'wallet', ownerId: userId, amount: -amount },
      { account: 'till', ownerId: branchId, amount },
    ],
  });
  notifyCustomer(tx, reversal, appendReason(describeReversal(reversal), reversalReason));
}
