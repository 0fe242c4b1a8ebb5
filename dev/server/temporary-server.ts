import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase, ensureDatabase, generateTemporaryDatabaseUrl } from './database';
import { type DevServer, type DevServerOptions, startDevServer } from './dev-server';

/** Starts a server on a new database and file directory. `stop` deletes both. */
export async function startTemporaryServer(
  options: Partial<DevServerOptions> = {}
): Promise<DevServer> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await ensureDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_NAME);
  const fileDirectory = await mkdtemp(join(tmpdir(), 'qamariya-'));
  const server = await startDevServer({ ...options, databaseUrl, fileDirectory });

  return {
    ...server,
    async stop() {
      await server.stop();
      await Promise.all([dropDatabase(databaseUrl), rm(fileDirectory, { recursive: true })]);
    },
  };
}
