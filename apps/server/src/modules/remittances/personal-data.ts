import type { LocalizedText } from '@qamariya/contracts/language';
import { and, eq, not, or, type SQL, sql } from 'drizzle-orm';

import type { DataSubject, Executor, PersonalDataPolicy, Transaction } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { buildActivityStatus, remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { describeAmount } from './notifications';
import { type CustomerView, presentToReceiver, presentToSender } from './present-remittance';
import { buildReceiverFilter } from './receiver-filter';
import type { RemittanceRow } from './remittance-rows';

const MAX_LISTED_BLOCKERS = 20;

function describeBlocker(remittance: RemittanceRow, userId: string): LocalizedText {
  const amount = describeAmount(remittance);
  if (remittance.disputeStatus === 'open')
    return {
      en: `Our staff are still reviewing your remittance of ${amount.en}`,
      ar: `ما زال موظفونا يراجعون حوالتك بمبلغ ${amount.ar}`,
    };
  return remittance.senderId === userId
    ? {
        en: `Your remittance of ${amount.en} is not collected yet. Wait for it or cancel it`,
        ar: `حوالتك بمبلغ ${amount.ar} لم تُستلم بعد. انتظر استلامها أو ألغِها`,
      }
    : {
        en: `Collect the remittance of ${amount.en} that was sent to you`,
        ar: `استلم الحوالة المرسلة إليك بمبلغ ${amount.ar}`,
      };
}

async function buildCollectorOrReceiverFilter(
  tx: Transaction,
  user: DataSubject
): Promise<SQL | undefined> {
  return or(eq(remittances.collectorId, user.id), await buildReceiverFilter(tx, user));
}

async function* streamRemittances(
  executor: Executor,
  user: DataSubject
): AsyncGenerator<CustomerView> {
  const { id, senderId, collectorId, receiverPhone, paidAt } = remittances;
  const query = executor.select().from(remittances);
  const sentRows = streamRows(query, getCreationKey(remittances), eq(senderId, user.id));
  const collectedRows = streamRows(query, { paidAt, id }, eq(collectorId, user.id));
  const waitingRows = streamRows(
    query,
    { id },
    and(eq(receiverPhone, user.phone), remittanceFilters.open)
  );

  for await (const row of sentRows) yield presentToSender(executor, row, 'en');
  for (const rows of [collectedRows, waitingRows]) {
    for await (const row of rows) {
      if (row.senderId !== user.id) yield presentToReceiver(executor, row, 'en');
    }
  }
}

export const personalData: PersonalDataPolicy = {
  name: 'remittances',
  tables: [remittances],

  exportData: (executor, user) => Promise.resolve(streamRemittances(executor, user)),

  async listClosureBlockers(tx, user) {
    const { senderId, receiverPhone, status, disputeStatus } = remittances;
    const isOpenForUser = or(
      and(eq(senderId, user.id), eq(buildActivityStatus(status), 'pending')),
      and(
        eq(senderId, user.id),
        remittanceFilters.outbound,
        sql`${disputeStatus} is not distinct from 'open'`
      ),
      and(eq(receiverPhone, user.phone), remittanceFilters.open)
    );
    const rows = await tx
      .select()
      .from(remittances)
      .where(isOpenForUser)
      .limit(MAX_LISTED_BLOCKERS);
    return rows.map((row) => ({
      code: 'open_remittance',
      text: describeBlocker(row, user.id),
      path: `/remittances/${row.id}`,
    }));
  },

  listSharedRecords: async (tx, user) =>
    tx
      .select({ id: remittances.id })
      .from(remittances)
      .where(or(eq(remittances.senderId, user.id), await buildCollectorOrReceiverFilter(tx, user))),

  async eraseData(tx, user) {
    await tx
      .update(remittances)
      .set({ senderName: '', refundReason: null })
      .where(eq(remittances.senderId, user.id));

    // A remittance that arrives during the erasure keeps its receiver, so that a branch can pay it.
    await tx
      .update(remittances)
      .set({ receiverName: '', receiverPhone: '', refundReason: null })
      .where(and(await buildCollectorOrReceiverFilter(tx, user), not(remittanceFilters.open)));
  },
};
