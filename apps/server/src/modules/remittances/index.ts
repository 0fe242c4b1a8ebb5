import type { Feature } from '#platform';

export { findPayableRemittance, payRemittanceInCash } from './cash-payout';
export type { RemittanceRow } from './remittance-rows';

export const remittancesFeature: Feature = {};
