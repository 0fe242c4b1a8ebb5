import type { Feature } from '#platform';

export function createPrivacyFeature(_features: readonly Feature[]): Feature {
  return {};
}
