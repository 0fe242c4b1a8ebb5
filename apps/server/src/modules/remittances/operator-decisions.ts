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

/**
 * Moves a locked outbound remittance one step on, or accepts a disputed payout. The company bears
 * that payout, because no wallet is debited without its owner's PIN.
 */
export async function approveOutbound(tx: Transaction, remittance: RemittanceRow): Promise<void> {
  if (remittance.disputeStatus === 'open') {
    updateRemittance(tx, remittance, { disputeStatus: 'accepted' });
    postPartnerPayout(tx, remittance, 'losses');
    return;
  }
  await advanceRemittance(tx, remittance, {
    action: getNextStep(remittance.status),
    actor: 'operator',
  });
}

/** Refunds a locked outbound remittance, or rejects a disputed payout. */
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
