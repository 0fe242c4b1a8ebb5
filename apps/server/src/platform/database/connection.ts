import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type { Logger } from '../logger';
import { type ShutdownOptions, waitForShutdownStep } from '../shutdown';
import { CoalescingSocket } from './coalescing-socket';

export type Database = NodePgDatabase & { $client: pg.Pool };

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 60_000;

const openSocketsByPool = new WeakMap<pg.Pool, Set<CoalescingSocket>>();

export function wrapClient<Client extends pg.Pool | pg.PoolClient>(
  client: Client
): NodePgDatabase & { $client: Client } {
  return drizzle({ client, casing: 'snake_case' }) as NodePgDatabase & { $client: Client };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const openSockets = new Set<CoalescingSocket>();

  function createSocket(): CoalescingSocket {
    const socket = new CoalescingSocket();
    openSockets.add(socket);
    return socket.once('close', () => openSockets.delete(socket));
  }

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    // An idle connection stays open, and so keeps its prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    pipeline: true,
    stream: createSocket,
  });
  openSocketsByPool.set(pool, openSockets);

  // An `error` event without a listener terminates the process when PostgreSQL restarts.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  return wrapClient(pool);
}

/** Connections that are still in use after the timeout are destroyed, which rolls them back. */
export async function closeDatabase(
  { $client: pool }: Database,
  options: ShutdownOptions
): Promise<void> {
  if (await waitForShutdownStep('database pool', pool.end(), options)) return;
  openSocketsByPool.get(pool)?.forEach((socket) => socket.destroy());
}
