import { courierEndpoints, jobEndpoints } from '@qamariya/contracts/delivery';
import { sumBy } from '@qamariya/contracts/money';
import { SECOND_MS } from '@qamariya/contracts/time';

import {
  type EndpointMutation,
  type EndpointQuery,
  setEndpointData,
  updateEndpointData,
  useEndpointMutation,
  useEndpointQuery,
} from '~/shared/api';

import {
  applyReport,
  getReportedCash,
  type LocalJob,
  type QueuedReport,
} from '../model/queuedReport';
import { useQueuedReports } from '../model/reportStore';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
const OFFLINE_OPTIONS = { persist: true, getPollInterval: () => POLL_INTERVAL_MS };

/** The oldest jobs, kept on the device as one page. Later jobs appear as these are finished. */
const JOBS_INPUT = { query: { limit: 50 } };

type JobsQuery = EndpointQuery<typeof jobEndpoints.list>;

export function useCourierProfile(): EndpointQuery<typeof courierEndpoints.getProfile> {
  return useEndpointQuery(courierEndpoints.getProfile, {}, OFFLINE_OPTIONS);
}

export function useCourierUpdate(
  onDone?: () => void
): EndpointMutation<typeof courierEndpoints.update> {
  return useEndpointMutation(courierEndpoints.update, {
    onSuccess(profile) {
      setEndpointData(courierEndpoints.getProfile, {}, profile);
    },
    onDone,
  });
}

/** `jobs` is the server's list with the unsent reports of this device applied to it. */
export function useJobs({ enabled = true } = {}): { query: JobsQuery; jobs: LocalJob[] } {
  const query = useEndpointQuery(jobEndpoints.list, JOBS_INPUT, { ...OFFLINE_OPTIONS, enabled });
  const { unsentReports } = useQueuedReports();
  const jobs = (query.data?.items ?? []).map((job) => ({
    ...unsentReports.reduce(applyReport, job),
    hasUnsentReports: unsentReports.some(({ jobId }) => jobId === job.id),
  }));
  return { query, jobs };
}

/** Sums `codCollected` over the unsent reports. */
export function useUnsentCash(): number {
  return sumBy(useQueuedReports().unsentReports, getReportedCash);
}

/** Keeps the cached replies right even if the connection drops before they are refetched. */
export function cacheSentReport(report: QueuedReport): void {
  updateEndpointData(jobEndpoints.list, JOBS_INPUT, (page) => ({
    ...page,
    items: page.items
      .map((job) => applyReport(job, report))
      .filter(({ stage }) => stage !== 'closed'),
  }));
  updateEndpointData(courierEndpoints.getProfile, {}, ({ courier, earnings }) => ({
    courier: courier && { ...courier, cashInHand: courier.cashInHand + getReportedCash(report) },
    earnings,
  }));
}
