import type { Feature } from '#platform';

export const exchangeFeature: Feature = {};
