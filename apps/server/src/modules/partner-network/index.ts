import type { Feature } from '#platform';

import { queue } from './queue';
import { routes } from './routes';

export const partnerNetworkFeature: Feature = { routes, queues: [queue] };
