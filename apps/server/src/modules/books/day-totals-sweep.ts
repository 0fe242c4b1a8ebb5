import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@qamariya/contracts/time';
import { sql } from 'drizzle-orm';

import { type Context, type Database, runTransaction, type Sweep } from '#platform';
import { ledgerDayTotals, walletDayTotals } from '#schema/books';

import {
  buildDayTotalsQuery,
  DAY_TOTAL_COLUMNS,
  LAST_ENTRY_ID,
  LAST_SUMMED_ENTRY_ID,
  selectNumber,
} from './day-totals';
import { buildNewWalletTotalsQuery, WALLET_DAY_TOTAL_COLUMNS } from './wallet-day-totals';

const BATCH_SIZE = 100_000;
const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 50;

const ADDED_SUMS = sql`credits = stored.credits + excluded.credits, debits = stored.debits + excluded.debits,
  entry_count = stored.entry_count + excluded.entry_count`;

/** Lists the open transactions that have started to insert entries. */
async function listWriterIds(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select virtualtransaction as id from pg_locks
    where relation = 'ledger_entries'::regclass and mode = 'RowExclusiveLock'
      and database = (select oid from pg_database where datname = current_database())`);
  return rows.map((row) => row.id);
}

/** Waits until the current writers have finished, without blocking any. Returns false on timeout. */
async function waitForWriters(db: Database): Promise<boolean> {
  let writerIds = await listWriterIds(db);
  for (let pollCount = 0; writerIds.length > 0 && pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await setTimeout(POLL_INTERVAL_MS);
    const currentIds = await listWriterIds(db);
    writerIds = writerIds.filter((id) => currentIds.includes(id));
  }
  return writerIds.length === 0;
}

/** Adds the entries up to `lastId` that the totals do not hold yet. */
function addToDayTotals(context: Context, lastId: number): Promise<void> {
  return runTransaction(context, async (tx) => {
    // Serializes the servers that run this sweep. Readers are not blocked.
    await tx.execute(sql`lock table ${ledgerDayTotals} in share row exclusive mode`);
    // The next statement advances `LAST_SUMMED_ENTRY_ID`, so this one comes first.
    await tx.execute(sql`
      insert into ${walletDayTotals} as stored (${WALLET_DAY_TOTAL_COLUMNS})
      ${buildNewWalletTotalsQuery(lastId)}
      on conflict (owner_id, currency, date) do update set ${ADDED_SUMS}`);
    await tx.execute(sql`
      insert into ${ledgerDayTotals} as stored (${DAY_TOTAL_COLUMNS})
      ${buildDayTotalsQuery(LAST_SUMMED_ENTRY_ID, lastId)}
      on conflict on constraint ledger_day_totals_key do update
      set ${ADDED_SUMS}, last_entry_id = excluded.last_entry_id`);
  });
}

export const dayTotalsSweep: Sweep = {
  name: 'sum-day-totals',
  intervalMs: 60 * SECOND_MS,
  async run(context) {
    const lastEntryId = await selectNumber(context.db, LAST_ENTRY_ID);
    // Ids are assigned before commit, so an open transaction may still hold a smaller one.
    if (!(await waitForWriters(context.db))) return;

    const lastSummedId = await selectNumber(context.db, LAST_SUMMED_ENTRY_ID);
    for (let afterId = lastSummedId; afterId < lastEntryId; afterId += BATCH_SIZE)
      await addToDayTotals(context, Math.min(afterId + BATCH_SIZE, lastEntryId));
  },
};
