import type { Feature } from '#platform';

export const refundsFeature: Feature = {};
