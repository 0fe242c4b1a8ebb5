import { and, sql } from 'drizzle-orm';

import type { DataSubject, Transaction } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { buildReceiverFilter } from './receiver-filter';

/**
 * Moves the remittances of `user` to `newPhone`, out of reach of whoever holds the former number
 * next. Those that a partner has yet to pay keep the number that the partner knows.
 */
export async function redirectRemittances(
  tx: Transaction,
  user: DataSubject,
  newPhone: string
): Promise<void> {
  const { outbound, open } = remittanceFilters;
  const receiverFilter = await buildReceiverFilter(tx, user);
  await tx
    .update(remittances)
    .set({ receiverPhone: newPhone, redirectedAt: tx.now })
    .where(and(receiverFilter, sql`not (${outbound} and ${open})`));
}
