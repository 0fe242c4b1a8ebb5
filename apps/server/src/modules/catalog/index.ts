import type { Feature } from '#platform';

import { routes } from './routes';
import { queue } from './shop-queue';

export { insertCategory } from './categories';
export { isLowInStock, isShopOpen } from './columns';
export { getOwnShop, recordDeliveredOrder } from './shops';
export { type CatalogLine, lockCartLines, readCartLines, returnStock, takeStock } from './stock';

export const catalogFeature: Feature = { routes, queues: [queue] };
