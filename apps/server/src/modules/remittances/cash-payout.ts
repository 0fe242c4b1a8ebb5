import { formatMoney } from '@qamariya/contracts/money';
import { remittanceRefusals } from '@qamariya/contracts/remittances';
import { normalizeTrackingCode } from '@qamariya/contracts/text';
import { eq } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import { sendNotice } from '#modules/notices';
import type { Executor, Transaction } from '#platform';
import { remittances } from '#schema/remittances';

import {
  assertPayable,
  lockRemittance,
  type RemittanceRow,
  updateRemittance,
} from './remittance-rows';

/** Finds the remittance that a teller may pay. Refuses an unknown, paid or cancelled code. */
export async function findPayableRemittance(
  executor: Executor,
  trackingCode: string
): Promise<RemittanceRow> {
  const [remittance] = await executor
    .select()
    .from(remittances)
    .where(eq(remittances.trackingCode, normalizeTrackingCode(trackingCode)));
  if (!remittance) throw remittanceRefusals.codeNotFound();
  assertPayable(remittance);
  return remittance;
}

/** Locks the remittance, pays it from the till of `branchId` and notifies the sender. */
export async function payRemittanceInCash(
  tx: Transaction,
  { remittanceId, branchId }: { remittanceId: string; branchId: string }
): Promise<RemittanceRow> {
  const remittance = await lockRemittance(tx, remittanceId);
  assertPayable(remittance);

  const { id, amount, currency, senderId } = remittance;
  postEntries(tx, {
    kind: 'remit_in',
    refId: id,
    currency,
    entries: [
      { account: 'remittances_payable', amount: -amount },
      { account: 'till', ownerId: branchId, amount },
    ],
  });
  if (senderId !== null) {
    sendNotice(tx, {
      userId: senderId,
      kind: 'remittance',
      text: {
        en: `The receiver collected your remittance of ${formatMoney(amount, currency, 'en')} in cash`,
        ar: `صُرفت حوالتك بمبلغ ${formatMoney(amount, currency, 'ar')} نقداً للمستلم`,
      },
      path: `/remittances/${id}`,
    });
  }
  return updateRemittance(tx, remittance, {
    status: 'paid',
    paidAt: tx.now,
    payoutBranchId: branchId,
  });
}
