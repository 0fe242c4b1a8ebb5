export {
  REPORT_CAUSE_NAMES,
  REPORT_CAUSES,
  REPORT_TARGETS,
  type ReportDetails,
  reportEndpoints,
  reportQueue,
  reportRefusals,
  type ReportTarget,
} from './reports';
export {
  type Review,
  type ReviewableProduct,
  reviewEndpoints,
  reviewRefusals,
  reviewTextSchema,
} from './reviews';
