export {
  type Ad,
  AD_AUDIENCES,
  AD_END_CAUSES,
  AD_STATUSES,
  AD_TRANSITIONS,
  type AdAction,
  type AdActor,
  type AdAudience,
  type AdEndCause,
  type Company,
  companyInputSchema,
  type FeedAd,
} from './ad';
export {
  type AdCaseDetails,
  adEndpoints,
  adInputSchema,
  adQueue,
  type AdReport,
  MAX_REPORT_SIZE,
} from './endpoints';
export {
  calculateAdSpend,
  calculateMaxImpressions,
  MAX_AD_BUDGET,
  MAX_SCHEDULE_DAYS,
  MIN_AD_BUDGET,
} from './limits';
export { adRefusals } from './refusals';
export { AD_SCREENS, type AdScreen, type AdTarget, buildAdTarget, parseAdTarget } from './target';
