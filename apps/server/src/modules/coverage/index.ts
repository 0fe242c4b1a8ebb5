import type { Feature } from '#platform';

import { routes } from './routes';

export { findDeliveryRoute, getDeliveryRoute, saveDeliveryRoutes } from './delivery-routes';

export const coverageFeature: Feature = { routes };
