import type { Feature } from '#platform';

export const recoveryFeature: Feature = {};
