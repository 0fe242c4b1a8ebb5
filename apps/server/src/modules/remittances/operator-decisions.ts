import type { RemittanceStatus } from '@qamariya/contracts/remittances';

import type { Transaction } from '#platform';

import { advanceRemittance, postPartnerPayout, type ProgressAction } from './outbound-progress';
import { schedulePartnerSync } from './partner-sync';
import { refundRemittance } from './refund-remittance';
import { type RemittanceRow, updateRemittance } from './remittance-rows';

function getNextStep(status: RemittanceStatus): ProgressAction {
  if (status === 'created') return 'mark_sent';
  return status === 'sent' ? 'mark_available' : 'mark_paid';
}

/** The company bears it, because no wallet is debited without its owner's PIN. */
function acceptLatePayout(tx: Transaction, remittance: RemittanceRow): void {
  updateRemittance(tx, remittance, { disputeStatus: 'accepted' });
  postPartnerPayout(tx, remittance, 'losses');
}

/** Reverses the payout that was recorded, and refunds the sender. */
async function acceptLateFailure(tx: Transaction, remittance: RemittanceRow): Promise<void> {
  postPartnerPayout(tx, { ...remittance, amount: -remittance.amount }, 'remittances_payable');
  const unpaid = updateRemittance(tx, remittance, {
    status: 'sent',
    paidAt: null,
    disputeStatus: null,
  });
  await refundRemittance(tx, unpaid, { action: 'fail', actor: 'operator' });
}

/** Moves a locked outbound remittance one step on, or accepts the partner's version of a dispute. */
export async function approveOutbound(tx: Transaction, remittance: RemittanceRow): Promise<void> {
  if (remittance.disputeStatus === 'open') {
    const acceptReport = remittance.status === 'paid' ? acceptLateFailure : acceptLatePayout;
    return acceptReport(tx, remittance);
  }
  await advanceRemittance(tx, remittance, {
    action: getNextStep(remittance.status),
    actor: 'operator',
  });
}

/** Refunds a locked outbound remittance, or rejects the partner's version of a dispute. */
export async function rejectOutbound(
  tx: Transaction,
  remittance: RemittanceRow,
  reason: string | null
): Promise<void> {
  if (remittance.disputeStatus === 'open') {
    updateRemittance(tx, remittance, { disputeStatus: 'rejected' });
    return;
  }
  const action = remittance.cancelRequestedAt === null ? 'fail' : 'cancel';
  const refunded = await refundRemittance(tx, remittance, { action, actor: 'operator', reason });

  const isWithConnectedPartner = remittance.nextPollAt !== null && remittance.status !== 'created';
  if (isWithConnectedPartner) schedulePartnerSync(tx, refunded);
}
