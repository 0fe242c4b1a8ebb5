import type { Feature } from '#platform';

export function createBackOfficeFeature(_features: readonly Feature[]): Feature {
  return {};
}
