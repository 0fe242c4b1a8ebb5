import type { Feature } from '#platform';

import { applicationQueue } from './courier-queue';
import { sweeps } from './dispatch-sweeps';
import { routes } from './routes';

export { dispatchWaitingOrders } from './dispatch-sweeps';

export const deliveryFeature: Feature = { routes, sweeps, queues: [applicationQueue] };
