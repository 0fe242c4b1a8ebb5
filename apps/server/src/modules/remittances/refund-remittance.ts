import { isolateText, type LocalizedText, localizeText } from '@qamariya/contracts/language';
import type { RemittanceActor } from '@qamariya/contracts/remittances';
import { getNextState } from '@qamariya/contracts/state-machine';

import { findUserByPhone } from '#modules/identity';
import { type Entry, postEntries } from '#modules/ledger';
import type { Transaction } from '#platform';

import { describeAmount, notifyReceiver, notifySender } from './notifications';
import {
  assertOpen,
  getTransitions,
  type RemittanceRow,
  updateRemittance,
} from './remittance-rows';

interface Refund {
  action: 'cancel' | 'fail';
  actor: RemittanceActor;
  reason?: string | null;
}

function postRefund(
  tx: Transaction,
  { id, senderId, partnerId, amount, currency, fee }: RemittanceRow
): void {
  const payer: Omit<Entry, 'amount'> =
    senderId === null
      ? { account: 'partner', ownerId: partnerId ?? undefined }
      : { account: 'wallet', ownerId: senderId };
  postEntries(tx, {
    kind: 'refund',
    refId: id,
    currency,
    entries: [
      { account: 'remittances_payable', amount: -amount },
      { account: 'fees', amount: -fee, kind: 'fee' },
      { ...payer, amount: amount + fee },
    ],
  });
}

function describeCause({ status, refundedBy }: RemittanceRow): LocalizedText {
  if (status === 'failed')
    return { en: 'Your remittance could not be delivered', ar: 'تعذّر تسليم حوالتك' };
  return refundedBy === 'system'
    ? { en: 'Nobody collected your remittance in time', ar: 'انتهت مهلة استلام حوالتك' }
    : { en: 'Your remittance was cancelled', ar: 'أُلغيت حوالتك' };
}

function describeRefund(remittance: RemittanceRow): LocalizedText {
  const { amount, fee, currency, refundReason } = remittance;
  const cause = describeCause(remittance);
  const total = describeAmount({ amount: amount + fee, currency });
  const reason = localizeText((language) =>
    refundReason === null ? '' : ` (${isolateText(refundReason, language)})`
  );
  return {
    en: `${cause.en}${reason.en}. ${total.en} is back in your wallet`,
    ar: `${cause.ar}${reason.ar}، وأعدنا ${total.ar} إلى محفظتك`,
  };
}

/** Ends a locked, unpaid remittance and returns its amount and fee to whoever paid them. */
export async function refundRemittance(
  tx: Transaction,
  remittance: RemittanceRow,
  { action, actor, reason }: Refund
): Promise<RemittanceRow> {
  assertOpen(remittance);
  const refunded = updateRemittance(tx, remittance, {
    status: getNextState(getTransitions(remittance), { from: remittance.status, action, actor }),
    refundedAt: tx.now,
    refundedBy: actor,
    refundReason: reason || null,
    nextPollAt: null,
  });
  postRefund(tx, refunded);
  notifySender(tx, refunded, describeRefund(refunded));

  const wasAnnounced = remittance.status === 'available';
  if (wasAnnounced) {
    notifyReceiver(tx, refunded, await findUserByPhone(tx, refunded.receiverPhone), {
      en: `Remittance ${refunded.trackingCode} went back to its sender and can no longer be collected`,
      ar: `أُعيدت الحوالة رقم ${refunded.trackingCode} إلى مرسلها ولم تعد متاحة للاستلام`,
    });
  }
  return refunded;
}
