import type { Feature } from '#platform';

import { personalData } from './personal-data';
import { routes } from './routes';
import { queue } from './shop-queue';

export { insertCategory } from './categories';
export { buildShopName, isPublished, isShopOpen, selectShopId } from './columns';
export { removeProduct } from './moderation';
export { applyRatingChanges } from './ratings';
export { buildProductSearch } from './search/conditions';
export { getOwnShop, recordDeliveredOrder } from './shops';
export {
  type CatalogLine,
  lockCartLines,
  readCartLines,
  releaseStock,
  reserveStock,
} from './stock';
export { bulkLoadProducts } from './write-products';

export const catalogFeature: Feature = { routes, queues: [queue], personalData };
