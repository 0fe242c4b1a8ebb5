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
} from '#platform';

import { features } from './features';

export { features };

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export interface ServerOptions {
  databaseUrl: string;
  secrets: Secrets;
  adapters: Adapters;
  /** Runs before every route. */
  middleware: RequestHandler[];
  /** The exported web app. When omitted, only the API is served. */
  webDirectory?: string;
}

export interface Server {
  app: Express;
  context: Context;
  /** Waits for running jobs and sweeps, then closes the database pool. */
  stop(): Promise<void>;
}

/** Migrates the database, starts background work and builds the HTTP app. Does not listen. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { adapters, middleware, webDirectory } = options;
  const db = connectDatabase(options.databaseUrl, adapters.logger);
  const context: Context = { ...adapters, db, keyring: createKeyring(options.secrets) };

  await migrateDatabase(db, MIGRATIONS_DIRECTORY, adapters.logger);
  const jobWorker = await startJobWorker(
    context,
    features.flatMap((feature) => feature.jobs ?? [])
  );
  const sweeper = startSweeps(
    context,
    features.flatMap((feature) => feature.sweeps ?? [])
  );
  const routes = features.flatMap((feature) => feature.routes ?? []);

  return {
    app: createHttpApp({ context, routes, findSession, middleware, webDirectory }),
    context,
    async stop() {
      await Promise.all([sweeper.stop(), jobWorker.stop()]);
      await db.$client.end();
    },
  };
}
