import { CURRENCY_DECIMALS, formatDecimal } from '@qamariya/contracts/money';
import type { OutgoingMessage, PartnerReply } from '@qamariya/contracts/partners';
import { isRefundedStatus } from '@qamariya/contracts/remittances';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@qamariya/contracts/time';
import { asc, lte } from 'drizzle-orm';

import { getPartner, type PartnerRow, sendPartnerMessage } from '#modules/partners';
import {
  type Context,
  defineJob,
  enqueueJob,
  processDueRows,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { remittances } from '#schema/remittances';

import { advanceRemittance, applyPartnerReport } from './outbound-progress';
import {
  lockNextDue,
  lockRemittance,
  type RemittanceRow,
  updateRemittance,
} from './remittance-rows';

const MIN_POLL_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_POLL_INTERVAL_MS = 6 * HOUR_MS;

interface SyncTarget {
  partner: PartnerRow;
  /** The row as it was before `prepareSync` changed it. */
  remittance: RemittanceRow;
}

function buildCreateMessage(remittance: RemittanceRow): OutgoingMessage {
  const { id, trackingCode, senderName, receiverName, receiverPhone, country, currency, purpose } =
    remittance;
  const amount = formatDecimal(remittance.amount, CURRENCY_DECIMALS[currency]);
  return {
    type: 'remittance.create',
    id,
    trackingCode,
    senderName,
    receiverName,
    receiverPhone,
    country,
    amount,
    currency,
    purpose,
  };
}

/** Returns `undefined` when the remittance is no longer tracked through the partner's API. */
async function prepareSync(tx: Transaction, remittanceId: string): Promise<SyncTarget | undefined> {
  const remittance = await lockRemittance(tx, remittanceId);
  if (remittance.nextPollAt === null) return undefined;

  const partner = await getPartner(tx, remittance.partnerId);
  if (partner.apiUrl === null) {
    updateRemittance(tx, remittance, { nextPollAt: null });
    return undefined;
  }
  // Committed before the request: once the partner may have it, the sender cannot refund it alone.
  if (remittance.status === 'created')
    await advanceRemittance(tx, remittance, { action: 'mark_sent', actor: 'system' });
  return { partner, remittance };
}

async function requestReport(
  { keyring }: Context,
  { partner, remittance }: SyncTarget
): Promise<PartnerReply> {
  const { id, status, cancelRequestedAt } = remittance;
  const sendMessage = (message: OutgoingMessage): Promise<PartnerReply> =>
    sendPartnerMessage(keyring, partner, message);

  if (status === 'created') return sendMessage(buildCreateMessage(remittance));
  if (cancelRequestedAt !== null || isRefundedStatus(status))
    return sendMessage({ type: 'remittance.cancel', id });

  const reply = await sendMessage({ type: 'remittance.status', id });
  const wasCreateLost = reply.status === 'unknown' && status === 'sent';
  return wasCreateLost ? sendMessage(buildCreateMessage(remittance)) : reply;
}

/** Sends the message that the remittance's state calls for, and applies the partner's reply. */
export const partnerSyncJob = defineJob<{ remittanceId: string }>({
  name: 'sync-partner-remittance',
  maxAttempts: 6,
  async run(context, { remittanceId }) {
    const target = await runTransaction(context, (tx) => prepareSync(tx, remittanceId));
    if (!target) return;

    const reply = await requestReport(context, target);
    if (reply.status === 'unknown') return;
    await runTransaction(context, async (tx) =>
      applyPartnerReport(tx, await lockRemittance(tx, remittanceId), reply)
    );
  },
});

/** Contacts the partner now, and again after an interval that grows with the remittance's age. */
export function schedulePartnerSync(tx: Transaction, remittance: RemittanceRow): void {
  const ageMs = tx.now.getTime() - remittance.createdAt.getTime();
  const intervalMs = Math.min(Math.max(ageMs, MIN_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS);
  updateRemittance(tx, remittance, { nextPollAt: addMilliseconds(tx.now, intervalMs) });
  enqueueJob(tx, partnerSyncJob, { remittanceId: remittance.id });
}

export const partnerPollSweep: Sweep = {
  name: 'poll-partner-remittances',
  intervalMs: MINUTE_MS,
  run: (context) =>
    processDueRows(
      context,
      (tx) => lockNextDue(tx, asc(remittances.nextPollAt), lte(remittances.nextPollAt, tx.now)),
      schedulePartnerSync
    ),
};
