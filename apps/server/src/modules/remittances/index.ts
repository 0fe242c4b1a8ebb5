import type { Feature } from '#platform';

export const remittancesFeature: Feature = {};
