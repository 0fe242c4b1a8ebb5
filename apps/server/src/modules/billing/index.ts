import type { Feature } from '#platform';

export const billingFeature: Feature = {};
