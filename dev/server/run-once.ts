import { sql } from 'drizzle-orm';

import { getDatabaseName } from './database';
import type { DevServer } from './dev-server';

/** Runs `load` unless this database has already completed the data set called `name`. */
export async function runOnce(
  { context: { db }, options }: DevServer,
  name: string,
  load: () => Promise<void>
): Promise<void> {
  await db.execute(sql`create schema if not exists dev`);
  await db.execute(sql`create table if not exists dev.loaded_data (name text primary key)`);
  const { rows } = await db.execute<{ name: string }>(sql`select name from dev.loaded_data`);
  const markers = rows.map((row) => row.name);
  const startMarker = `${name}:started`;

  if (markers.includes(name)) return;
  if (markers.includes(startMarker)) {
    throw new Error(
      `Loading the ${name} data was interrupted. Drop the database and start again: sudo -u postgres dropdb ${getDatabaseName(options.databaseUrl)}`
    );
  }

  await db.execute(sql`insert into dev.loaded_data values (${startMarker})`);
  await load();
  await db.execute(sql`insert into dev.loaded_data values (${name})`);
}
