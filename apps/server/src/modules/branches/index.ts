import type { Feature } from '#platform';

export const branchesFeature: Feature = {};
