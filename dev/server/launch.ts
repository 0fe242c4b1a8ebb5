import { fileURLToPath } from 'node:url';

import { restoreClock } from './clock-advances';
import { getDatabaseUrl } from './database';
import { type DevServer, startDevServer } from './dev-server';
import { republishRates } from './reference-data/rates';
import { loadSampleData } from './sample-data';
import { TEST_ACCOUNTS, TEST_PIN } from './test-accounts';

const DEFAULT_PORT = 3000;

async function startWithData({
  host,
  isEmpty,
}: {
  host?: string;
  isEmpty: boolean;
}): Promise<DevServer> {
  const databaseUrl = getDatabaseUrl();
  const fileDirectory = fileURLToPath(
    new URL(`../../.data${new URL(databaseUrl).pathname}`, import.meta.url)
  );

  console.log('Preparing the database…');
  // Data is loaded through a private port first, so that no client sees a partial data set.
  const loadingServer = await startDevServer({ databaseUrl, fileDirectory });
  await restoreClock(loadingServer);
  if (!isEmpty) await loadSampleData(loadingServer);
  await republishRates(loadingServer);
  await loadingServer.stop();

  const server = await startDevServer({
    databaseUrl,
    fileDirectory,
    host,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
  });
  await restoreClock(server);
  return server;
}

/** Starts the development server on `PORT` and `DATABASE_URL`, or exits with a one-line error. */
export async function launchDevServer(options: {
  host?: string;
  isEmpty: boolean;
}): Promise<DevServer> {
  const server = await startWithData(options).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });

  if (!options.isEmpty) {
    console.log(`\nTest accounts (PIN ${TEST_PIN}; sign-in codes arrive in the console)`);
    for (const { phone, description } of Object.values(TEST_ACCOUNTS))
      console.log(`  ${phone}  ${description}`);
  }
  console.log(`\nAPI      ${server.url}\nConsole  ${server.url}/dev/`);
  return server;
}
