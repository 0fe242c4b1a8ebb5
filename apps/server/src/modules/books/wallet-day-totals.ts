import { type SQL, sql } from 'drizzle-orm';

import { walletDayTotals } from '#schema/books';
import { ledgerEntries } from '#schema/ledger';

import { ENTRY_DATE, ENTRY_SUMS, LAST_ENTRY_ID, LAST_SUMMED_ENTRY_ID } from './day-totals';

export const WALLET_DAY_TOTAL_COLUMNS = sql`owner_id, currency, date, credits, debits, entry_count`;

/** Builds a query that yields `WALLET_DAY_TOTAL_COLUMNS` for the unsummed entries up to `lastId`. */
export function buildNewWalletTotalsQuery(lastId: SQL | number): SQL {
  return sql`
    select owner_id, currency, ${ENTRY_DATE}, ${ENTRY_SUMS} from ${ledgerEntries}
    where account = 'wallet' and id > ${LAST_SUMMED_ENTRY_ID} and id <= ${lastId}
    group by 1, 2, 3`;
}

/** The stored totals and those of the entries posted since. A date may occur in both. */
export const CURRENT_WALLET_TOTALS = sql`(
  select ${WALLET_DAY_TOTAL_COLUMNS} from ${walletDayTotals}
  union all ${buildNewWalletTotalsQuery(LAST_ENTRY_ID)})`;
