import { setTimeout } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import {
  abandonedJobSweep,
  createLogger,
  enqueueJob,
  runTransaction,
  startJobWorker,
} from '#platform';
import { setUpTestServer } from '#test';

const server = setUpTestServer({ logger: createLogger('silent') });

/** Terminates the connection that records the first finished job. A sequence survives the rollback. */
const TERMINATE_FIRST_COMPLETION = `
  create sequence completion_count;
  create function terminate_first_completion() returns trigger language plpgsql as $$ begin
    if nextval('completion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
    return null;
  end $$;
  create trigger terminate_first_completion after delete on graphile_worker._private_jobs
  for each row execute function terminate_first_completion()`;

it('keeps running jobs after the connection is lost while recording a result', async () => {
  const { context } = server;
  const finishedDurations = [];
  const job = {
    name: 'wait',
    maxAttempts: 1,
    run: async (_context, { durationMs }) =>
      void finishedDurations.push(await setTimeout(durationMs, durationMs)),
  };
  const enqueueJobs = (durations) =>
    runTransaction(context, (tx) =>
      durations.forEach((durationMs) => enqueueJob(tx, job, { durationMs }))
    );
  await context.db.$client.query(TERMINATE_FIRST_COMPLETION);

  // The first result fails, and the others are recorded one by one while the worker shuts down.
  await enqueueJobs([200, 400, 600, 800]);
  const worker = startJobWorker(context, [job]);
  onTestFinished(() => worker.stop());
  await expect.poll(() => finishedDurations, { timeout: 30_000 }).toHaveLength(4);

  await enqueueJobs([0]);
  await expect.poll(() => finishedDurations, { timeout: 30_000 }).toContain(0);
});

it.each([
  { lockAge: '16 minutes', expectedOwner: null },
  { lockAge: '14 minutes', expectedOwner: 'killed-server' },
])(
  'leaves a job locked for $lockAge with owner $expectedOwner',
  async ({ lockAge, expectedOwner }) => {
    const pool = server.context.db.$client;
    await pool.query(`select graphile_worker.add_job('unknown-job', job_key => $1)`, [lockAge]);
    await pool.query(
      `update graphile_worker._private_jobs
      set locked_by = 'killed-server', locked_at = now() - key::interval where key = $1`,
      [lockAge]
    );

    await abandonedJobSweep.run(server.context);

    const { rows } = await pool.query('select locked_by from graphile_worker.jobs where key = $1', [
      lockAge,
    ]);
    expect(rows).toEqual([{ locked_by: expectedOwner }]);
  }
);
