import { SECOND_MS } from '@qamariya/contracts/time';
import { sql } from 'drizzle-orm';

import type { DevServer } from './dev-server';

const CREATE_TABLE = sql`create table if not exists dev.clock_advances (seconds double precision)`;

export async function recordClockAdvance({ context }: DevServer, seconds: number): Promise<void> {
  await context.db.execute(CREATE_TABLE);
  await context.db.execute(sql`insert into dev.clock_advances values (${seconds})`);
}

/** Repeats the recorded advances, so that no stored time is in the future after a restart. */
export async function restoreClock({ context, clock }: DevServer): Promise<void> {
  await context.db.execute(CREATE_TABLE);
  const { rows } = await context.db.execute<{ seconds: number }>(
    sql`select seconds from dev.clock_advances`
  );
  for (const { seconds } of rows) clock.advance(seconds * SECOND_MS);
}
