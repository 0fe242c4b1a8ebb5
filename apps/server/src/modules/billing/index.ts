import type { Feature } from '#platform';

import { activitySources } from './activity';
import { pendingHolding } from './payments';
import { personalData } from './personal-data';
import { queue } from './queue';
import { recheckSweep } from './recheck';
import { routes } from './routes';

export { saveBundle } from './bundles';

export const billingFeature: Feature = {
  routes,
  sweeps: [recheckSweep],
  queues: [queue],
  activitySources,
  holdings: [pendingHolding],
  personalData,
};
