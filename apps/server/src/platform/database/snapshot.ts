import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { type Database, wrapClient } from './connection';

/** A read-only transaction whose queries all see the same committed state. */
export interface Snapshot extends NodePgDatabase {
  context: { db: Database };
}

export async function readSnapshot<Result>(
  db: Database,
  read: (snapshot: Snapshot) => Promise<Result>
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    const result = await read(Object.assign(wrapClient(client), { context: { db } }));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection ends its transaction.
    client.release(true);
    throw error;
  }
}
