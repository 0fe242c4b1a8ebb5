import type { Feature } from '#platform';

import { activitySources } from './activity';
import { unansweredRefundsSweep } from './answer-refund';
import { personalData } from './personal-data';
import { queue } from './queue';
import { routes } from './routes';

export { hasRefundableSales } from './eligibility';
export { repriceOpenRefund } from './request-refund';

export const refundsFeature: Feature = {
  routes,
  queues: [queue],
  sweeps: [unansweredRefundsSweep],
  activitySources,
  personalData,
};
