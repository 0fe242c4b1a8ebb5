import { sql } from 'drizzle-orm';

import type { DevServer } from './dev-server';

/** Runs `load` unless this database has already completed the data set called `name`. */
export async function runOnce(
  { context }: DevServer,
  name: string,
  load: () => Promise<void>
): Promise<void> {
  await context.db.execute(sql`create schema if not exists dev`);
  await context.db.execute(sql`create table if not exists dev.loaded_data (name text primary key)`);
  const { rowCount } = await context.db.execute(
    sql`select from dev.loaded_data where name = ${name}`
  );
  if (rowCount !== 0) return;

  await load();
  await context.db.execute(sql`insert into dev.loaded_data values (${name})`);
}
