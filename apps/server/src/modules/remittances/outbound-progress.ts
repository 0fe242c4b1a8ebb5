import { isolateText } from '@qamariya/contracts/language';
import type { PartnerReport } from '@qamariya/contracts/partners';
import {
  isOpenStatus,
  isRefundedStatus,
  OUTBOUND_TRANSITIONS,
  type RemittanceActor,
} from '@qamariya/contracts/remittances';
import { getNextState, listActions } from '@qamariya/contracts/state-machine';
import { maskName } from '@qamariya/contracts/text';

import { findUserByPhone } from '#modules/identity';
import { postEntries } from '#modules/ledger';
import { getPartner } from '#modules/partners';
import type { Transaction } from '#platform';

import { describeAmount, notifyReceiver, notifySender } from './notifications';
import { refundRemittance } from './refund-remittance';
import { type RemittanceRow, updateRemittance } from './remittance-rows';

const TIME_COLUMNS = {
  mark_sent: 'sentAt',
  mark_available: 'availableAt',
  mark_paid: 'paidAt',
} as const;
export type ProgressAction = keyof typeof TIME_COLUMNS;

const REPORTED_ACTIONS = {
  sent: 'mark_sent',
  available: 'mark_available',
  paid: 'mark_paid',
  cancelled: 'cancel',
  failed: 'fail',
} as const;

/** Records that the company owes the partner for a payout, at the expense of `sourceAccount`. */
export function postPartnerPayout(
  tx: Transaction,
  { id, partnerId, amount, currency }: RemittanceRow,
  sourceAccount: 'remittances_payable' | 'losses'
): void {
  postEntries(tx, {
    kind: 'remit_out',
    refId: id,
    currency,
    entries: [
      { account: sourceAccount, amount: -amount },
      { account: 'partner', ownerId: partnerId ?? undefined, amount },
    ],
  });
}

async function announceProgress(
  tx: Transaction,
  remittance: RemittanceRow,
  action: ProgressAction
): Promise<void> {
  const partner = (await getPartner(tx, remittance.partnerId)).name;
  const amount = describeAmount(remittance);
  const senderTexts = {
    mark_sent: {
      en: `Your remittance of ${amount.en} was sent through ${partner.en}`,
      ar: `أرسلنا حوالتك بمبلغ ${amount.ar} عبر ${partner.ar}`,
    },
    mark_available: {
      en: `Your remittance of ${amount.en} is ready to collect at ${partner.en}`,
      ar: `حوالتك بمبلغ ${amount.ar} جاهزة للاستلام لدى ${partner.ar}`,
    },
    mark_paid: {
      en: `Your remittance of ${amount.en} was collected at ${partner.en}`,
      ar: `صُرفت حوالتك بمبلغ ${amount.ar} للمستلم لدى ${partner.ar}`,
    },
  };
  notifySender(tx, remittance, senderTexts[action]);
  if (action !== 'mark_available') return;

  const sender = maskName(remittance.senderName);
  notifyReceiver(tx, remittance, await findUserByPhone(tx, remittance.receiverPhone), {
    en: `${isolateText(sender, 'en')} sent you ${amount.en}. Code ${remittance.trackingCode}. Collect it at ${partner.en} with your ID`,
    ar: `لك حوالة بمبلغ ${amount.ar} من ${isolateText(sender, 'ar')} رقمها ${remittance.trackingCode}. استلمها بهويتك من ${partner.ar}`,
  });
}

/** Moves a locked outbound remittance towards `paid`. */
export async function advanceRemittance(
  tx: Transaction,
  remittance: RemittanceRow,
  { action, actor }: { action: ProgressAction; actor: RemittanceActor }
): Promise<RemittanceRow> {
  const status = getNextState(OUTBOUND_TRANSITIONS, { from: remittance.status, action, actor });
  const advanced = updateRemittance(tx, remittance, {
    status,
    [TIME_COLUMNS[action]]: tx.now,
    nextPollAt: status === 'paid' ? null : remittance.nextPollAt,
  });
  if (status === 'paid') postPartnerPayout(tx, advanced, 'remittances_payable');
  await announceProgress(tx, advanced, action);
  return advanced;
}

/**
 * Applies a partner's callback or reply to a locked outbound remittance. A stale report leaves the
 * status unchanged, and one that contradicts a refund or a payout opens a dispute for an operator.
 */
export async function applyPartnerReport(
  tx: Transaction,
  remittance: RemittanceRow,
  report: PartnerReport
): Promise<RemittanceRow> {
  const statuses = [report.status, remittance.status];
  const isContradiction = statuses.includes('paid') && statuses.some(isRefundedStatus);
  const reported = updateRemittance(tx, remittance, {
    partnerReference: remittance.partnerReference ?? (report.reference || null),
    disputeStatus: remittance.disputeStatus ?? (isContradiction ? 'open' : null),
    nextPollAt: isOpenStatus(report.status) ? remittance.nextPollAt : null,
  });

  const actor = 'partner';
  const action = REPORTED_ACTIONS[report.status];
  if (!listActions(OUTBOUND_TRANSITIONS, { from: reported.status, actor }).includes(action))
    return reported;
  return action === 'cancel' || action === 'fail'
    ? refundRemittance(tx, reported, { action, actor, reason: report.reason })
    : advanceRemittance(tx, reported, { action, actor });
}
