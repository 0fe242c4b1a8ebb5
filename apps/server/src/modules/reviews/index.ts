import type { Feature } from '#platform';

export const reviewsFeature: Feature = {};
