import type { Feature } from '#platform';

import { personalData } from './personal-data';
import { queue } from './report-queue';
import { routes } from './routes';

export const reviewsFeature: Feature = { routes, queues: [queue], personalData };
