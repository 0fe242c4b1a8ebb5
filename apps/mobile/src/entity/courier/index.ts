export { useCourierProfile, useCourierUpdate, useJobs, useUnsentCash } from './api/jobs';
export { useJobReport, useReportSender } from './api/sendReports';
export { useCashMovementLabels } from './model/messages';
export type { LocalJob } from './model/queuedReport';
export { deleteReport, useQueuedReports } from './model/reportStore';
