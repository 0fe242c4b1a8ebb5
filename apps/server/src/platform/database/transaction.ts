import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';

import type { Context } from '../context';
import { type Database, wrapClient } from './connection';
import { getDatabaseError } from './errors';
import type { Snapshot } from './snapshot';

const DEADLOCK_CODE = '40P01';
const ABORTED_TRANSACTION_CODE = '25P02';
const MAX_ATTEMPTS = 5;

// As named statements, these share a write with the statements around them.
const BEGIN = { name: 'begin', text: 'begin' };
const COMMIT = { name: 'commit', text: 'commit' };

export interface Transaction extends NodePgDatabase {
  context: Context;
  /** The clock's time at the start of the transaction. */
  now: Date;
  /**
   * Sends a write without waiting for its result, so that consecutive writes and COMMIT share one
   * round trip. If the write fails, the transaction rolls back and rejects with its error.
   */
  defer(write: PromiseLike<unknown>): void;
  /** Commits and then throws `error`. For attempt counters that must survive a refusal. */
  commitAndThrow(error: Error): Promise<never>;
}

/** Inside a transaction, always pass the transaction: a second connection can exhaust the pool. */
export type Executor = Database | Transaction | Snapshot;

/** Thrown by a transaction body to run itself again in a new transaction. */
export class TransactionRestart extends Error {}

/** One Drizzle instance per connection, so that prepared statements are built once for each. */
const executorsByClient = new WeakMap<PoolClient, NodePgDatabase>();

function getExecutor(client: PoolClient): NodePgDatabase {
  const executor = executorsByClient.get(client) ?? wrapClient(client);
  executorsByClient.set(client, executor);
  return executor;
}

async function attemptTransaction<Result>(
  context: Context,
  body: (tx: Transaction) => Promise<Result> | Result
): Promise<Result> {
  const client = await context.db.$client.connect();
  const pendingWrites: PromiseLike<unknown>[] = [];
  const writeErrors: unknown[] = [];

  function defer(write: PromiseLike<unknown>): void {
    pendingWrites.push(write.then(undefined, (error: unknown) => writeErrors.push(error)));
  }

  async function commit(): Promise<void> {
    // A write that fails in the client never reaches PostgreSQL and so cannot abort the
    // transaction there. Its rejection is visible once pending microtasks have run.
    await new Promise((resolve) => process.nextTick(resolve));
    if (writeErrors.length > 0) throw writeErrors[0];

    // PostgreSQL answers COMMIT with ROLLBACK, and no error, when an earlier statement failed.
    const { command } = await client.query(COMMIT);
    if (command !== 'COMMIT') throw new Error(`COMMIT ended as ${command}`);
  }

  async function commitAndThrow(error: Error): Promise<never> {
    await commit();
    throw error;
  }

  try {
    defer(client.query(BEGIN));
    const now = context.clock.now();
    const result = await body(
      Object.assign(getExecutor(client), { context, now, defer, commitAndThrow })
    );
    await commit();
    client.release();
    return result;
  } catch (error) {
    await Promise.all(pendingWrites);
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError)
    );
    // Statements after a failed write report "transaction is aborted", and may reject before it does.
    const cause = writeErrors.find(
      (writeError) => getDatabaseError(writeError)?.code !== ABORTED_TRANSACTION_CODE
    );
    throw cause ?? error;
  }
}

/** Runs `body` in one transaction. `body` may run again, so it must only affect the database. */
export async function runTransaction<Result>(
  context: Context,
  body: (tx: Transaction) => Promise<Result> | Result
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(context, body);
    } catch (error) {
      const isDeadlock = getDatabaseError(error)?.code === DEADLOCK_CODE;
      if (isDeadlock) context.logger.warn({ err: error }, 'Transaction deadlocked');
      const isRetryable = isDeadlock || error instanceof TransactionRestart;
      if (!isRetryable || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
