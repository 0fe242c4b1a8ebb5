import { type AdReport, MAX_REPORT_SIZE } from '@qamariya/contracts/ads';
import { getAdenDate } from '@qamariya/contracts/time';

export interface AdReporter {
  /** Queues a report, unless the same one was already queued today. */
  addReport: (report: AdReport) => void;
  /** Sends the queue as one batch. After a failure the reports stay queued for the next call. */
  flushReports: () => Promise<void>;
}

export function createAdReporter(sendBatch: (reports: AdReport[]) => Promise<unknown>): AdReporter {
  const addedKeys = new Set<string>();
  const queue: AdReport[] = [];

  return {
    addReport(report) {
      const key = `${getAdenDate(new Date())}:${report.adId}:${report.clicked}`;
      if (!addedKeys.has(key)) queue.push(report);
      addedKeys.add(key);
    },
    async flushReports() {
      const batch = queue.splice(0, MAX_REPORT_SIZE);
      if (batch.length > 0) await sendBatch(batch).catch(() => queue.unshift(...batch));
    },
  };
}
