import type { Feature } from '#platform';

export const adsFeature: Feature = {};
