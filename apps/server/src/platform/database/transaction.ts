import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { PoolClient, QueryConfig } from 'pg';

import type { Context } from '../context';
import { type Database, wrapClient } from './connection';
import { getDatabaseError } from './errors';
import {
  type ConstraintErrors,
  type EncodedInsert,
  encodeInsert,
  getMergedStatement,
  translateInsertError,
} from './merged-inserts';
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
  /**
   * Defers an insert of a few rows. Consecutive inserts into different tables become one prepared
   * statement, which is sent before the next query.
   */
  deferInsert<Table extends PgTable>(
    table: Table,
    rows: readonly Table['$inferInsert'][],
    constraintErrors?: ConstraintErrors
  ): void;
  /** Commits and then throws `error`. For attempt counters that must survive a refusal. */
  commitAndThrow(error: Error): Promise<never>;
}

/** Inside a transaction, always pass the transaction: a second connection can exhaust the pool. */
export type Executor = Database | Transaction | Snapshot;

/** Thrown by a transaction body to run itself again in a new transaction. */
export class TransactionRestart extends Error {}

interface ClientExecutor extends NodePgDatabase {
  beforeQuery?(): void;
}

/** One Drizzle instance per connection, so that prepared statements are built once for each. */
const executorsByClient = new WeakMap<PoolClient, ClientExecutor>();

function createExecutor(client: PoolClient): ClientExecutor {
  function query(config: QueryConfig, values: unknown[]): unknown {
    executor.beforeQuery?.();
    return client.query(config, values);
  }
  const executor: ClientExecutor = wrapClient({ query } as PoolClient);
  executorsByClient.set(client, executor);
  return executor;
}

async function attemptTransaction<Result>(
  context: Context,
  body: (tx: Transaction) => Promise<Result> | Result
): Promise<Result> {
  const client = await context.db.$client.connect();
  const executor = executorsByClient.get(client) ?? createExecutor(client);
  const unsentInserts: EncodedInsert[] = [];
  const pendingWrites: PromiseLike<unknown>[] = [];
  const writeErrors: unknown[] = [];

  function defer(write: PromiseLike<unknown>): void {
    pendingWrites.push(write.then(undefined, (error: unknown) => writeErrors.push(error)));
  }

  function deferInsert(...insert: Parameters<typeof encodeInsert>): void {
    const encodedInsert = encodeInsert(...insert);
    // A statement trigger would see two inserts into one table as a single insert.
    if (unsentInserts.some(({ table }) => table === encodedInsert.table)) sendInserts();
    unsentInserts.push(encodedInsert);
  }

  function sendInserts(): void {
    if (unsentInserts.length === 0) return;
    const inserts = unsentInserts.splice(0);
    const values = ([] as unknown[]).concat(...inserts.map((insert) => insert.values));
    defer(
      client.query(getMergedStatement(executor, inserts), values).catch((error: unknown) => {
        throw translateInsertError(inserts, error);
      })
    );
  }

  async function commit(): Promise<void> {
    sendInserts();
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
    executor.beforeQuery = sendInserts;
    const now = context.clock.now();
    const result = await body(
      Object.assign(executor, { context, now, defer, deferInsert, commitAndThrow })
    );
    await commit();
    client.release();
    return result;
  } catch (error) {
    // A late query of `body` must not send the unsent inserts after the rollback.
    executor.beforeQuery = undefined;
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
