import { tmpdir } from 'node:os';

import {
  dropDatabase,
  generateTemporaryDatabaseUrl,
  getDatabaseName,
} from '../../dev/server/database';
import { startDevServer } from '../../dev/server/dev-server';

/** The global setup of a test run. It migrates the database that `startTemporaryServer` copies. */
export default async function setUpTemplateDatabase() {
  const databaseUrl = generateTemporaryDatabaseUrl();
  const server = await startDevServer({ databaseUrl, fileDirectory: tmpdir() });
  await server.stop();
  process.env.TEMPLATE_DATABASE_NAME = getDatabaseName(databaseUrl);
  return () => dropDatabase(databaseUrl);
}
