import type { Feature } from '#platform';

export const cashDeskFeature: Feature = {};
