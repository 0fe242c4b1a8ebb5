import { sumBy } from '@qamariya/contracts/money';

import type { Figure } from '~/entity/books';

export function sumFigures(figures: readonly Figure[]): number {
  return sumBy(figures, (figure) => figure.amount);
}

export function sortFigures(figures: readonly Figure[]): Figure[] {
  return [...figures].sort((first, second) => second.amount - first.amount);
}
