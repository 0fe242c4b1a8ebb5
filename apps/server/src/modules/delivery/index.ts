import type { Feature } from '#platform';

export const deliveryFeature: Feature = {};
