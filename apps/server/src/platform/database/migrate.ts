import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { PoolClient } from 'pg';

import { createWorkerLogger } from '../jobs';
import type { Logger } from '../logger';
import { type Database, wrapClient } from './connection';

/** Under a non-UTF-8 `LC_CTYPE`, text search splits Arabic words wrongly without any error. */
async function assertUnicodeLocale(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ isUnicode: boolean }>(
    `select current_setting('server_encoding') = 'UTF8' and 'ق' ~ '^[[:alpha:]]$' as "isUnicode"`
  );
  if (!rows[0]?.isUnicode) {
    throw new Error(
      "The database must be created with TEMPLATE template0 ENCODING 'UTF8' and a UTF-8 LOCALE"
    );
  }
}

/** Applies pending migrations. An advisory lock serializes servers that start together. */
export async function migrateDatabase(
  db: Database,
  migrationsDirectory: string,
  logger: Logger
): Promise<void> {
  const client = await db.$client.connect();
  try {
    await assertUnicodeLocale(client);
    await client.query(`select pg_advisory_lock(hashtext('qamariya.migrations'))`);
    await migrateJobQueue({ pgPool: db.$client, logger: createWorkerLogger(logger) });
    await migrate(wrapClient(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
