import type { Feature } from '#platform';

export function createBooksFeature(_features: readonly Feature[]): Feature {
  return {};
}
