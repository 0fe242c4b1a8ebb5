import { fileURLToPath } from 'node:url';

import type { Express, RequestHandler } from 'express';

import { findSession } from '#modules/identity';
import {
  type Adapters,
  connectDatabase,
  type Context,
  createHttpApp,
  createKeyring,
  migrateDatabase,
  type Secrets,
  startJobWorker,
  startSweeps,
  waitForShutdownStep,
} from '#platform';

import { features } from './features';

export { features };

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

interface ServerOptions {
  /** Runs before every route. */
  middleware: RequestHandler[];
  /** The exported web app. When omitted, only the API is served. */
  webDirectory?: string;
}

interface Server {
  app: Express;
  /** Stops background work and waits, up to a timeout, for the running jobs and sweeps. */
  stop(): Promise<void>;
}

/** Connects to the database and migrates it. The caller closes it with `closeDatabase`. */
export async function createContext(options: {
  databaseUrl: string;
  secrets: Secrets;
  adapters: Adapters;
}): Promise<Context> {
  const { databaseUrl, secrets, adapters } = options;
  const db = connectDatabase(databaseUrl, adapters.logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY, adapters.logger);
  return { ...adapters, db, keyring: createKeyring(secrets) };
}

/** Starts background work and builds the HTTP app. It does not listen. */
export function createServer(context: Context, options: ServerOptions): Server {
  const jobWorker = startJobWorker(
    context,
    features.flatMap((feature) => feature.jobs ?? [])
  );
  const sweeper = startSweeps(
    context,
    features.flatMap((feature) => feature.sweeps ?? [])
  );
  const routes = features.flatMap((feature) => feature.routes ?? []);

  return {
    app: createHttpApp({ ...options, context, routes, findSession }),
    async stop() {
      await Promise.all([
        waitForShutdownStep('sweeps', sweeper.stop(), context),
        waitForShutdownStep('jobs', jobWorker.stop(), context),
      ]);
    },
  };
}
