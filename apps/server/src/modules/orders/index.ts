import type { Feature } from '#platform';

export const ordersFeature: Feature = {};
