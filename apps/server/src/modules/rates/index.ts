import type { Feature } from '#platform';

import { routes } from './routes';

export {
  convertToYer,
  getCurrentRates,
  getTradableQuotes,
  hasTradableRates,
} from './current-rates';
export { publishRates } from './publish-rates';

export const ratesFeature: Feature = { routes };
