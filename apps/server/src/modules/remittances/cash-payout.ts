import { remittanceRefusals } from '@qamariya/contracts/remittances';
import { normalizeTrackingCode } from '@qamariya/contracts/text';
import { eq } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import type { Executor, Transaction } from '#platform';
import { remittances } from '#schema/remittances';

import { describeAmount, notifySender } from './notifications';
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

  const { id, amount, currency } = remittance;
  postEntries(tx, {
    kind: 'remit_in',
    refId: id,
    currency,
    entries: [
      { account: 'remittances_payable', amount: -amount },
      { account: 'till', ownerId: branchId, amount },
    ],
  });
  const money = describeAmount(remittance);
  notifySender(tx, remittance, {
    en: `The receiver collected your remittance of ${money.en} in cash`,
    ar: `صُرفت حوالتك بمبلغ ${money.ar} نقداً للمستلم`,
  });
  return updateRemittance(tx, remittance, {
    status: 'paid',
    paidAt: tx.now,
    payoutBranchId: branchId,
  });
}
