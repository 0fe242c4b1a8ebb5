import type { Feature } from '#platform';

import { routes } from './routes';

export { convertToYer, getCurrentRates, publishRates } from './current-rates';

export const ratesFeature: Feature = { routes };
