import { type cashDeskEndpoints, cashRefusals } from '@qamariya/contracts/cash-desk';
import { queueRefusals } from '@qamariya/contracts/queues';

import { getActiveBranch } from '#modules/branches';
import { findUserByPhone, lockUser } from '#modules/identity';
import { postEntries, runIdempotent } from '#modules/ledger';
import { convertToYer } from '#modules/rates';
import { getSettings } from '#modules/settings';
import type { RouteReply, RouteRequest, Transaction } from '#platform';

import { auditOperation } from './audit-operation';
import { describeCreditedDeposit, describePendingDeposit } from './notice-texts';
import {
  assertWalletNotFrozen,
  insertOperation,
  notifyCustomer,
  type TillOperation,
} from './operation-rows';
import { presentOperation } from './receipts';

type FindDepositor = typeof cashDeskEndpoints.findDepositor;
type CreateDeposit = typeof cashDeskEndpoints.createDeposit;

export async function findDepositor({
  context,
  session,
  body,
}: RouteRequest<FindDepositor>): Promise<RouteReply<FindDepositor>> {
  const user = await findUserByPhone(context.db, body.phone);
  if (!user?.fullName) throw cashRefusals.depositorNotFound();
  if (user.id === session.userId) throw queueRefusals.ownCase();
  return { id: user.id, phone: user.phone, fullName: user.fullName, kycStatus: user.kycStatus };
}

export function creditDeposit(tx: Transaction, deposit: TillOperation): void {
  const { id, userId, branchId, amount, currency } = deposit;
  postEntries(tx, {
    kind: 'deposit',
    refId: id,
    currency,
    entries: [
      { account: 'till', ownerId: branchId, amount: -amount },
      { account: 'wallet', ownerId: userId, amount },
    ],
  });
  notifyCustomer(tx, deposit, describeCreditedDeposit(deposit));
}

export function createDeposit(
  request: RouteRequest<CreateDeposit>
): Promise<RouteReply<CreateDeposit>> {
  const { body } = request;
  return runIdempotent(request, {
    async execute(tx, teller) {
      if (body.userId === teller.id) throw queueRefusals.ownCase();
      // The lock keeps the account from being closed while it is credited.
      const customer = await lockUser(tx, body.userId);
      if (customer.fullName === '') throw cashRefusals.depositorNotFound();
      await getActiveBranch(tx, body.branchId);
      await assertWalletNotFrozen(tx, body);

      const { depositApprovalThreshold } = await getSettings(tx);
      const requiresApproval = (await convertToYer(tx, body)) > depositApprovalThreshold;
      const deposit = await insertOperation(tx, {
        ...body,
        type: 'deposit',
        status: requiresApproval ? 'pending' : 'completed',
        tellerId: teller.id,
        requiresApproval,
      });

      if (requiresApproval) notifyCustomer(tx, deposit, describePendingDeposit(deposit));
      else creditDeposit(tx, deposit);
      auditOperation(tx, teller.id, deposit);
      return presentOperation(deposit);
    },
  });
}
