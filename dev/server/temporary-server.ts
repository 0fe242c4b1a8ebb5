import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase, getDatabaseUrl, replaceDatabaseName } from './database';
import { type DevServer, type DevServerOptions, startDevServer } from './dev-server';

/** Starts a server on a new database and file directory. `stop` deletes both. */
export async function startTemporaryServer(
  options: Partial<DevServerOptions> = {}
): Promise<DevServer> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `qamariya_test_${randomBytes(6).toString('hex')}`
  );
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
