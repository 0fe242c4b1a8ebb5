import type { Feature } from '#platform';

export const partnersFeature: Feature = {};
