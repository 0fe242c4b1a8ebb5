import { addAbortListener, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS } from '@qamariya/contracts/time';
import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, run, type Task } from 'graphile-worker';

import type { Context } from './context';
import { prepareStatement } from './database/statements';
import type { Transaction } from './database/transaction';
import type { Logger } from './logger';
import type { Sweep } from './sweeps';

const WORKER_CONCURRENCY = 8;
const RESTART_DELAY_MS = 1000;
const LOCK_TIMEOUT = sql`interval '15 minutes'`;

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

async function runWorker(
  context: Context,
  jobs: readonly Job[],
  signal: AbortSignal
): Promise<void> {
  const runner = await run({
    pgPool: context.db.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, a failure to record a result is an unhandled rejection and ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
  });
  const stopRunner = (): void => void runner.stop().catch(() => undefined);
  const abortListener = addAbortListener(signal, stopRunner);
  try {
    // After a fatal error, graphile-worker 0.17 miscounts its batches and may never settle `promise`.
    await Promise.race([runner.promise, once(runner.events, 'pool:fatalError').then(stopRunner)]);
  } finally {
    abortListener[Symbol.dispose]();
  }
}

/** The worker exits when it cannot record a job's result, for example during a database restart. */
async function superviseWorker(
  context: Context,
  jobs: readonly Job[],
  signal: AbortSignal
): Promise<void> {
  do {
    await runWorker(context, jobs, signal).catch((error: unknown) =>
      context.logger.error({ err: error }, 'Job worker exited')
    );
  } while (await setTimeout(RESTART_DELAY_MS, true, { signal }).catch(() => false));
}

export function startJobWorker(context: Context, jobs: readonly Job[]): { stop(): Promise<void> } {
  const controller = new AbortController();
  const supervisor = superviseWorker(context, jobs, controller.signal);
  return {
    stop() {
      controller.abort();
      return supervisor;
    },
  };
}

/** Releases the jobs of a server that was killed. The worker itself does so only after four hours. */
export const abandonedJobSweep: Sweep = {
  name: 'release-abandoned-jobs',
  intervalMs: MINUTE_MS,
  run: ({ db }) =>
    db.execute(
      sql`select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
        where locked_at < now() - ${LOCK_TIMEOUT}`
    ),
};
