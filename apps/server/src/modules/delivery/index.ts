import type { Feature } from '#platform';

import { activitySources } from './activity';
import { applicationQueue } from './courier-queue';
import { unassignedQueue } from './dispatch-board';
import { sweeps } from './dispatch-sweeps';
import { deliveryExceptionQueue } from './exception-queue';
import { holdings } from './holdings';
import { personalData } from './personal-data';
import { routes } from './routes';

export { dispatchWaitingOrders } from './dispatch-sweeps';

export const deliveryFeature: Feature = {
  routes,
  sweeps,
  queues: [applicationQueue, deliveryExceptionQueue, unassignedQueue],
  activitySources,
  holdings,
  personalData,
};
