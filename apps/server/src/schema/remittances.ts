import {
  REMITTANCE_ACTORS,
  REMITTANCE_CHANNELS,
  REMITTANCE_PURPOSES,
  REMITTANCE_STATUSES,
} from '@qamariya/contracts/remittances';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { buildActivityStatusIndex } from './activity';
import { amountColumn, currencyColumn, timestampColumn } from './columns';
import { users } from './identity';
import { partners } from './partners';

export const TRACKING_CODE_INDEX = 'remittances_tracking_code_index';

export const remittances = pgTable(
  'remittances',
  {
    id: uuid().primaryKey(),
    trackingCode: text().notNull(),
    channel: text({ enum: REMITTANCE_CHANNELS }).notNull(),
    partnerId: uuid().references(() => partners.id),
    /** The partner's own number for the remittance. */
    partnerReference: text(),
    /** Null for an inbound remittance, whose sender is the partner's customer. */
    senderId: uuid().references(() => users.id),
    /** The name that collects the remittance. Empty after the sender's erasure. */
    senderName: text().notNull(),
    /** Empty after the receiver's erasure, like `receiverPhone`. */
    receiverName: text().notNull(),
    receiverPhone: text().notNull(),
    /** The user whose wallet was credited. */
    collectorId: uuid().references(() => users.id),
    /** The branch that paid it in cash. */
    payoutBranchId: uuid(),
    country: text().notNull(),
    amount: amountColumn().notNull(),
    currency: currencyColumn().notNull(),
    fee: amountColumn().notNull(),
    purpose: text({ enum: REMITTANCE_PURPOSES }),
    status: text({ enum: REMITTANCE_STATUSES }).notNull(),
    /** Who cancelled or failed it. `system` means that it expired. */
    refundedBy: text({ enum: REMITTANCE_ACTORS }),
    refundReason: text(),
    /** Set when the partner reports a payout after a refund, or a failure after a payout. */
    disputeStatus: text({ enum: ['open', 'accepted', 'rejected'] }),
    createdAt: timestampColumn().notNull(),
    sentAt: timestampColumn(),
    availableAt: timestampColumn(),
    paidAt: timestampColumn(),
    refundedAt: timestampColumn(),
    cancelRequestedAt: timestampColumn(),
    remindedAt: timestampColumn(),
    /** When `receiverPhone` last followed the receiver's account to a new number. */
    redirectedAt: timestampColumn(),
    /** When to ask a connected partner for the status. */
    nextPollAt: timestampColumn(),
  },
  (table) => {
    const isUnclaimed = sql`${table.channel} = 'own' and ${table.status} = 'available'`;
    const isOutbound = sql`${table.channel} = 'partner' and ${table.senderId} is not null`;
    const isInbound = sql`${table.senderId} is null`;
    return [
      uniqueIndex(TRACKING_CODE_INDEX).on(table.trackingCode),
      uniqueIndex()
        .on(table.partnerId, table.partnerReference)
        .where(sql`${isInbound} and ${table.refundedBy} is distinct from 'operator'`),
      index()
        .on(table.partnerReference)
        .where(sql`${table.partnerReference} is not null`),
      index().on(table.senderId, table.createdAt, table.id),
      buildActivityStatusIndex(
        'remittances_activity_status_index',
        [table.senderId],
        buildActivityStatus(table.status),
        table
      ),
      index()
        .on(table.collectorId, table.paidAt, table.id)
        .where(sql`${table.collectorId} is not null`),
      index().on(table.receiverPhone, table.status, table.id),
      index('remittances_expiry_index').on(table.createdAt).where(isUnclaimed),
      index('remittances_reminder_index')
        .on(table.createdAt)
        .where(sql`${isUnclaimed} and ${table.remindedAt} is null`),
      index()
        .on(table.nextPollAt)
        .where(sql`${table.nextPollAt} is not null`),
      index('remittances_inbound_index').on(table.id).where(isInbound),
      index('remittances_outbound_index').on(table.id).where(isOutbound),
      index('remittances_open_case_index')
        .on(table.id)
        .where(
          sql`${isOutbound} and (${table.status} in ('created', 'sent', 'available') or ${table.disputeStatus} is not distinct from 'open')`
        ),
    ];
  }
);

export function buildActivityStatus(status: SQLWrapper): SQL {
  return sql`case ${status} when 'paid' then 'completed' when 'cancelled' then 'cancelled' when 'failed' then 'failed' else 'pending' end`;
}
