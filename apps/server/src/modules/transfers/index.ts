import type { Feature } from '#platform';

import { activitySources } from './activity';
import { personalData } from './personal-data';
import { routes } from './routes';

export const transfersFeature: Feature = { routes, activitySources, personalData };
