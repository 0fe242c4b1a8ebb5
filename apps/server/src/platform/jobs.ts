import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, run, type Runner, type Task } from 'graphile-worker';

import type { Context } from './context';
import { prepareStatement } from './database/statements';
import type { Transaction } from './database/transaction';
import type { Logger } from './logger';

const WORKER_CONCURRENCY = 8;

/** A call to an external system. It runs at least once and is retried with backoff if it throws. */
export interface Job<Payload = never> {
  name: string;
  maxAttempts: number;
  run: (context: Context, payload: Payload) => Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

const addJob = prepareStatement((db) =>
  db.select({ id: sql`id` }).from(
    sql`graphile_worker.add_job(${sql.placeholder('name')}, ${sql.placeholder('payload')}::json,
      max_attempts => ${sql.placeholder('maxAttempts')})`
  )
);

/** Enqueues `job` atomically with `tx`. `payload` must hold ids or ciphertext, no personal data. */
export function enqueueJob<Payload>(tx: Transaction, job: Job<Payload>, payload: Payload): void {
  tx.defer(
    addJob(tx, { name: job.name, maxAttempts: job.maxAttempts, payload: JSON.stringify(payload) })
  );
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });
}

function createTask(context: Context, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(context, payload as never);
    } catch (error) {
      context.logger.warn({ err: error, job: job.name }, 'Job failed');
      // The worker stores and logs the thrown message, and the original may hold query parameters.
      throw new Error(`Job ${job.name} failed`);
    }
  };
}

export function startJobWorker(context: Context, jobs: readonly Job[]): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
  });
}
