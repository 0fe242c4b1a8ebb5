import { addMilliseconds, DAY_MS, MINUTE_MS } from '@qamariya/contracts/time';
import { and, asc, isNull, lte, type SQL } from 'drizzle-orm';

import { findUserByPhone } from '#modules/identity';
import { getSettings } from '#modules/settings';
import { processDueRows, type Sweep, type Transaction } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { describeAmount, notifyReceiver, notifySender } from './notifications';
import { refundRemittance } from './refund-remittance';
import { lockNextDue, type RemittanceRow, updateRemittance } from './remittance-rows';

function lockNextUnclaimed(
  tx: Transaction,
  minAgeDays: number,
  filter?: SQL
): Promise<RemittanceRow[]> {
  const isOldEnough = lte(remittances.createdAt, addMilliseconds(tx.now, -minAgeDays * DAY_MS));
  return lockNextDue(
    tx,
    asc(remittances.createdAt),
    and(remittanceFilters.unclaimed, isOldEnough, filter)
  );
}

async function sendReminders(tx: Transaction, remittance: RemittanceRow): Promise<void> {
  const amount = describeAmount(remittance);
  updateRemittance(tx, remittance, { remindedAt: tx.now });
  notifySender(tx, remittance, {
    en: `Your remittance of ${amount.en} has not been collected yet. Remind the receiver, or cancel it for a full refund`,
    ar: `حوالتك بمبلغ ${amount.ar} لم تُستلم بعد. ذكّر المستلم بها أو ألغِها لتسترد المبلغ والرسوم`,
  });
  notifyReceiver(tx, remittance, await findUserByPhone(tx, remittance.receiverPhone), {
    en: `${amount.en} is still waiting for you. Code ${remittance.trackingCode}. Collect it before it goes back to the sender`,
    ar: `حوالتك بمبلغ ${amount.ar} رقم ${remittance.trackingCode} ما زالت بانتظارك. استلمها قبل أن تعود إلى مرسلها`,
  });
}

export const unclaimedSweep: Sweep = {
  name: 'process-unclaimed-remittances',
  intervalMs: 10 * MINUTE_MS,
  async run(context) {
    const { remittanceExpiryDays, remittanceReminderDays } = await getSettings(context.db);
    // Expiry runs first, so that nobody is reminded of a remittance that is refunded in this run.
    await processDueRows(
      context,
      (tx) => lockNextUnclaimed(tx, remittanceExpiryDays),
      (tx, remittance) => refundRemittance(tx, remittance, { action: 'cancel', actor: 'system' })
    );
    await processDueRows(
      context,
      (tx) => lockNextUnclaimed(tx, remittanceReminderDays, isNull(remittances.remindedAt)),
      sendReminders
    );
  },
};
