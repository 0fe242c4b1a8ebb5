import type { Figure } from '~/entity/books';

export function sumFigures(figures: readonly Figure[]): number {
  return figures.reduce((total, { amount }) => total + amount, 0);
}

export function sortFigures(figures: readonly Figure[]): Figure[] {
  return [...figures].sort((first, second) => second.amount - first.amount);
}
