import type { Feature } from '#platform';

export const partnerNetworkFeature: Feature = {};
