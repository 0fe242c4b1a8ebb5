import {
  type Attempt,
  type Job,
  listJobActions,
  requiresReturn,
} from '@qamariya/contracts/delivery';

export type JobReport =
  | { action: 'pick_up' }
  | {
      action: 'record_attempt';
      body: Pick<Attempt, 'reason' | 'note'> & { nextAttemptAt?: string };
    }
  | { action: 'deliver'; body: { codCollected: number } };

type JobChanges = Pick<Job, 'stage'> & Partial<Pick<Job, 'attempts' | 'pickedUpAt'>>;

/** A report as it is saved on the device. It holds no name, address or phone. */
export interface QueuedReport {
  /** The idempotency key. */
  key: string;
  userId: string;
  /** Reports are sent in ascending order of this number. */
  sequence: number;
  jobId: string;
  orderNumber: number;
  report: JobReport;
  /** What the job shows until the server has the report. */
  jobChanges: JobChanges;
  /** A report that was not applied stays on the device until the courier has read why. */
  status: 'unsent' | 'conflict' | 'refused';
  refusalMessage?: string;
}

export type LocalJob = Job & { hasUnsentReports: boolean };

export function buildJobChanges(job: Job, report: JobReport): JobChanges {
  const now = new Date().toISOString();
  if (report.action === 'pick_up') return { stage: 'in_transit', pickedUpAt: now };
  if (report.action === 'deliver') return { stage: 'closed' };

  const attempt = {
    ...report.body,
    createdAt: now,
    nextAttemptAt: report.body.nextAttemptAt ?? null,
  };
  const attempts = [...job.attempts, attempt];
  return { stage: requiresReturn(attempts) ? 'returning' : 'in_transit', attempts };
}

export function applyReport(job: Job, { jobId, jobChanges }: QueuedReport): Job {
  if (job.id !== jobId) return job;
  const changedJob = { ...job, ...jobChanges };
  return { ...changedJob, actions: listJobActions(changedJob, 'courier') };
}

export function getReportedCash({ report }: QueuedReport): number {
  return report.action === 'deliver' ? report.body.codCollected : 0;
}
