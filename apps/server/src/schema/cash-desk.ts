import { CASH_OPERATION_TYPES, CASH_STATUSES, PAYEE_ID_TYPES } from '@qamariya/contracts/cash-desk';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { buildActivityStatusIndex } from './activity';
import { branches } from './branches';
import { amountColumn, bytesColumn, currencyColumn, timestampColumn } from './columns';
import { users } from './identity';
import { remittances } from './remittances';

export const cashOperations = pgTable(
  'cash_operations',
  {
    id: uuid().primaryKey(),
    type: text({ enum: CASH_OPERATION_TYPES }).notNull(),
    status: text({ enum: CASH_STATUSES }).notNull(),
    amount: amountColumn().notNull(),
    currency: currencyColumn().notNull(),
    /** The customer. Null for a pickup by a receiver who has no account. */
    userId: uuid().references(() => users.id),
    /** Null until a withdrawal is paid, like `tellerId`. */
    branchId: uuid().references(() => branches.id),
    tellerId: uuid().references(() => users.id),
    requiresApproval: boolean().notNull().default(false),
    deciderId: uuid().references(() => users.id),
    rejectionReason: text(),
    /** The deposit that a reversal undoes. */
    depositId: uuid(),
    reversalReason: text(),
    voucherCode: text(),
    expiresAt: timestampColumn(),
    remittanceId: uuid().references(() => remittances.id),
    payeeIdType: text({ enum: PAYEE_ID_TYPES }),
    encryptedPayeeIdNumber: bytesColumn(),
    createdAt: timestampColumn().notNull(),
    /** When it left `pending`. Until then it equals `createdAt`. */
    effectiveAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.type, table.createdAt, table.id),
    buildActivityStatusIndex(
      'cash_operations_activity_status_index',
      [table.userId, table.type],
      buildActivityStatus(table.status),
      table
    ),
    index().on(table.branchId, table.effectiveAt, table.id),
    uniqueIndex()
      .on(table.voucherCode)
      .where(sql`${table.voucherCode} is not null`),
    uniqueIndex()
      .on(table.remittanceId)
      .where(sql`${table.remittanceId} is not null`),
    uniqueIndex()
      .on(table.depositId)
      .where(sql`${table.depositId} is not null and ${table.status} <> 'rejected'`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.type} = 'withdrawal' and ${table.status} = 'pending'`),
    index('cash_operations_case_index')
      .on(table.id)
      .where(sql`${table.requiresApproval}`),
    index('cash_operations_open_case_index')
      .on(table.id)
      .where(sql`${table.requiresApproval} and ${table.status} = 'pending'`),
  ]
);

/** A reversed deposit stays completed, because its reversal has a row of its own. */
export function buildActivityStatus(status: SQLWrapper): SQL {
  return sql`case ${status} when 'reversed' then 'completed' when 'rejected' then 'failed' when 'expired' then 'cancelled' else ${status} end`;
}
