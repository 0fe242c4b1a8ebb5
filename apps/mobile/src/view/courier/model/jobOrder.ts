import type { Job, JobStage } from '@qamariya/contracts/delivery';

const PRIORITIES: (JobStage | 'postponed')[] = [
  'in_transit',
  'assigned',
  'returning',
  'postponed',
  'awaiting_confirmation',
];

function getPriority({ stage, attempts }: Job, now: number): number {
  const nextAttemptAt = attempts.at(-1)?.nextAttemptAt;
  const isPostponed = stage === 'in_transit' && nextAttemptAt && Date.parse(nextAttemptAt) > now;
  return PRIORITIES.indexOf(isPostponed ? 'postponed' : stage);
}

/** Returns the open jobs, starting with what the courier can finish now. */
export function sortOpenJobs<Item extends Job>(jobs: readonly Item[], now: number): Item[] {
  return jobs
    .filter(({ stage }) => stage !== 'closed')
    .sort(
      (first, second) =>
        getPriority(first, now) - getPriority(second, now) || first.number - second.number
    );
}
