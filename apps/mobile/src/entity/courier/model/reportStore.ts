import { create } from 'zustand';

import { useSessionUser } from '~/shared/session';
import { durableStorage } from '~/shared/storage';

import type { QueuedReport } from './queuedReport';

// One storage key for each report, so that saving one can never overwrite another.
const KEY_PREFIX = 'job-report:';

/** The reports of every user of this device, in sending order. */
const useReportStore = create<{ reports: QueuedReport[] }>(() => ({ reports: [] }));

let restoration: Promise<void> | undefined;

function setReports(reports: QueuedReport[]): void {
  useReportStore.setState({
    reports: reports.sort((first, second) => first.sequence - second.sequence),
  });
}

function listOtherReports({ key }: QueuedReport): QueuedReport[] {
  return useReportStore.getState().reports.filter((report) => report.key !== key);
}

async function readStoredReports(): Promise<void> {
  const keys = (await durableStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await durableStorage.multiGet(keys);
  setReports(entries.flatMap(([, json]) => (json ? (JSON.parse(json) as QueuedReport) : [])));
}

/** Loads the reports that were saved before the last restart. Storage is read only once. */
export function restoreReports(): Promise<void> {
  restoration ??= readStoredReports();
  return restoration;
}

export function listReports(userId: string | undefined): QueuedReport[] {
  return useReportStore.getState().reports.filter((report) => report.userId === userId);
}

/** The screen shows `report` only after it is in durable storage. */
export async function saveReport(report: QueuedReport): Promise<void> {
  await durableStorage.setItem(KEY_PREFIX + report.key, JSON.stringify(report));
  setReports([...listOtherReports(report), report]);
}

export function deleteReport(report: QueuedReport): Promise<void> {
  setReports(listOtherReports(report));
  return durableStorage.removeItem(KEY_PREFIX + report.key);
}

export function useQueuedReports(): {
  unsentReports: QueuedReport[];
  failedReports: QueuedReport[];
} {
  const userId = useSessionUser()?.id;
  const reports = useReportStore((state) => state.reports).filter(
    (report) => report.userId === userId
  );
  return {
    unsentReports: reports.filter(({ status }) => status === 'unsent'),
    failedReports: reports.filter(({ status }) => status !== 'unsent'),
  };
}
