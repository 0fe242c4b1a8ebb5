import { type Job, jobEndpoints } from '@qamariya/contracts/delivery';
import { commonRefusals, type EndpointReply } from '@qamariya/contracts/http';
import { SECOND_MS } from '@qamariya/contracts/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { callEndpoint, hasRefusalCode, isRefusal, refreshQueries, useIsOnline } from '~/shared/api';
import { useSessionStore, useSessionUser } from '~/shared/session';

import { buildJobChanges, type JobReport, type QueuedReport } from '../model/queuedReport';
import {
  deleteReport,
  listReports,
  restoreReports,
  saveReport,
  useQueuedReports,
} from '../model/reportStore';
import { cacheSentReport } from './jobs';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

let isSending = false;

function postReport({
  key,
  jobId,
  report,
}: QueuedReport): Promise<EndpointReply<typeof jobEndpoints.reportPickup>> {
  const options = { params: { id: jobId }, idempotencyKey: key };
  switch (report.action) {
    case 'pick_up':
      return callEndpoint(jobEndpoints.reportPickup, options);
    case 'record_attempt':
      return callEndpoint(jobEndpoints.reportAttempt, { ...options, body: report.body });
    case 'deliver':
      return callEndpoint(jobEndpoints.reportCashDelivery, { ...options, body: report.body });
  }
}

/** Returns false when the report must be sent again later, with the same key. */
async function sendReport(report: QueuedReport): Promise<boolean> {
  try {
    const { outcome } = await postReport(report);
    cacheSentReport(report);
    await (outcome === 'applied'
      ? deleteReport(report)
      : saveReport({ ...report, status: 'conflict' }));
  } catch (error) {
    if (!isRefusal(error)) return false;
    const { message } = error.refusal;
    if (hasRefusalCode(error, commonRefusals.unauthenticated, commonRefusals.rateLimited))
      return false;
    await saveReport({ ...report, status: 'refused', refusalMessage: message });
  }
  void refreshQueries();
  return true;
}

function getNextReport(): QueuedReport | undefined {
  return listReports(useSessionStore.getState().user?.id).find(({ status }) => status === 'unsent');
}

/** Sends the signed-in user's reports one at a time, and stops at the first unknown outcome. */
async function sendReports(): Promise<void> {
  if (isSending) return;
  isSending = true;
  try {
    let report = getNextReport();
    while (report && (await sendReport(report))) report = getNextReport();
  } finally {
    isSending = false;
  }
}

/** Sends saved reports whenever the app is online, whichever screen is open. Call it once. */
export function useReportSender(): void {
  const isOnline = useIsOnline();
  const latestKey = useQueuedReports().unsentReports.at(-1)?.key;

  useEffect(() => void restoreReports(), []);
  useEffect(() => {
    if (!isOnline || latestKey === undefined) return undefined;
    void sendReports();
    const timer = setInterval(() => void sendReports(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, latestKey]);
}

type ReportMutation = UseMutationResult<void, Error, { job: Job; report: JobReport }>;

/** Saves a report on the device. It needs no connection: `useReportSender` sends it. */
export function useJobReport(onSaved?: (job: Job) => void): ReportMutation {
  const userId = useSessionUser()?.id ?? '';
  const isSaving = useRef(false);
  const saving: ReportMutation = useMutation({
    async mutationFn({ job, report }) {
      await restoreReports();
      await saveReport({
        key: randomUUID(),
        userId,
        sequence: (listReports(userId).at(-1)?.sequence ?? 0) + 1,
        jobId: job.id,
        orderNumber: job.number,
        report,
        jobChanges: buildJobChanges(job, report),
        status: 'unsent',
      });
    },
    onSuccess: (_result, { job }) => onSaved?.(job),
    onSettled() {
      isSaving.current = false;
    },
  });

  return {
    ...saving,
    // On a slow phone, both taps of a double tap arrive before `isPending` disables the button.
    mutate(...mutateArguments) {
      if (isSaving.current) return;
      isSaving.current = true;
      saving.mutate(...mutateArguments);
    },
  };
}
