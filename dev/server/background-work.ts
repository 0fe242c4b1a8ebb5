import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@qamariya/contracts/time';
import { features } from '@qamariya/server';
import { sendDueSms } from '@qamariya/server/modules/notices';
import { sql } from 'drizzle-orm';

import type { DevServer } from './dev-server';

const POLL_INTERVAL_MS = 10;
const MAX_SMS_POLL_COUNT = 20;
const JOB_TIMEOUT_MS = 45_000;

/** A concurrent sweep may hold a message, so this waits until the outbox is empty or stays stuck. */
async function flushSms({ context }: DevServer): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_SMS_POLL_COUNT; pollCount += 1) {
    await sendDueSms(context);
    if ((await context.db.execute(sql`select from sms_outbox limit 1`)).rowCount === 0) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Resolves once no job or SMS is due or running. Those waiting for a retry do not count. */
export async function waitForJobs(server: DevServer): Promise<void> {
  const deadline = Date.now() + JOB_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { rowCount } = await server.context.db.execute(
      sql`select from graphile_worker.jobs
        where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`
    );
    if (rowCount === 0) return flushSms(server);
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Jobs were still pending after ${JOB_TIMEOUT_MS} ms`);
}

/** The job queue schedules retries on PostgreSQL's clock, so its times are shifted separately. */
async function advanceJobRetries({ context }: DevServer, seconds: number): Promise<void> {
  await context.db.execute(
    sql`select graphile_worker.reschedule_jobs(array[id], run_at => run_at - make_interval(secs => ${seconds}))
      from graphile_worker.jobs where run_at > now()`
  );
}

/** Moves the clock forward and runs all work that has become due. */
export async function advanceClock(server: DevServer, seconds: number): Promise<void> {
  await waitForJobs(server);
  server.clock.advance(seconds * SECOND_MS);
  await advanceJobRetries(server, seconds);

  // Two passes, because one sweep can make rows due for a sweep that ran before it.
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  for (const sweep of [...sweeps, ...sweeps]) await sweep.run(server.context);
  await waitForJobs(server);
}
