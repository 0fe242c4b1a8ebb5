import { and, eq, sql } from 'drizzle-orm';

import type { Transaction } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';

/**
 * Moves the remittances to `formerPhone` to the receiver's new number, out of reach of whoever holds
 * the former one next. Those that a partner has yet to pay keep the number that the partner knows.
 */
export function redirectRemittances(
  tx: Transaction,
  { formerPhone, newPhone }: { formerPhone: string; newPhone: string }
): void {
  const { outbound, open } = remittanceFilters;
  tx.defer(
    tx
      .update(remittances)
      .set({ receiverPhone: newPhone, redirectedAt: tx.now })
      .where(and(eq(remittances.receiverPhone, formerPhone), sql`not (${outbound} and ${open})`))
  );
}
