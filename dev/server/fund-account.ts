import { cashApprovalsQueue, cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import type { Money } from '@qamariya/contracts/money';

import { type DevAccount, getOperator } from './accounts';
import type { DevServer } from './dev-server';
import { getMainBranch } from './reference-data/branches';

/** Deposits cash at the main branch. The second operator approves it when it is large. */
export async function fundAccount(
  server: DevServer,
  account: Pick<DevAccount, 'id'>,
  money: Money
): Promise<void> {
  const [teller, branch] = await Promise.all([getOperator(server), getMainBranch(server)]);
  const { id, status } = await teller.call(cashDeskEndpoints.createDeposit, {
    body: { ...money, userId: account.id, branchId: branch.id },
  });
  if (status === 'completed') return;

  const approver = await getOperator(server, 'secondOperator');
  await approver.call(cashApprovalsQueue.approve, { params: { id } });
}
