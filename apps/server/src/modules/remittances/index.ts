import type { Feature } from '#platform';

import { activitySources } from './activity';
import { payableHolding } from './holding';
import { partnerPollSweep, partnerSyncJob } from './partner-sync';
import { personalData } from './personal-data';
import { routes } from './routes';
import { unclaimedSweep } from './unclaimed';

export { findPayableRemittance, payRemittanceInCash } from './cash-payout';
export { remittanceFilters } from './filters';
export {
  cancelInboundRemittance,
  findInboundRemittances,
  hasSameDetails,
  type InboundDetails,
  recordInboundRemittance,
} from './inbound';
export { approveOutbound, rejectOutbound } from './operator-decisions';
export { applyPartnerReport } from './outbound-progress';
export { type OperatorView, presentToOperator } from './present-remittance';
export { buildReceiverFilter } from './receiver-filter';
export { redirectRemittances } from './redirect-remittances';
export { refundRemittance } from './refund-remittance';
export { lockRemittance, type RemittanceRow } from './remittance-rows';

export const remittancesFeature: Feature = {
  routes,
  jobs: [partnerSyncJob],
  sweeps: [unclaimedSweep, partnerPollSweep],
  activitySources,
  holdings: [payableHolding],
  personalData,
};
