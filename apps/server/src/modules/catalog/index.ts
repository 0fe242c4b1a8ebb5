import type { Feature } from '#platform';

export const catalogFeature: Feature = {};
