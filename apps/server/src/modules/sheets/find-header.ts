import type { SheetColumns } from '@qamariya/contracts/sheets';
import { foldText } from '@qamariya/contracts/text';

import type { Grid } from './grid';

export const HEADER_SEARCH_LINES = 30;
const HEADER_SEARCH_COLUMNS = 100;

export interface Header {
  rowIndex: number;
  /** The column key under each cell, or `undefined` under an unknown heading. */
  keys: (string | undefined)[];
  matchCount: number;
}

/** Drops a bracketed note such as "(optional)", the article ال, case, spacing and punctuation. */
function foldHeading(heading: string): string {
  const [name = ''] = foldText(heading).split('(');
  return name.replace(/(?<!\p{L})ال|[^\p{L}\p{N}]/gu, '');
}

/** Finds the first row that names the most `columns`. Rows above it are titles. */
export function findHeader(grid: Grid, columns: SheetColumns): Header {
  const keysByHeading = new Map(
    Object.entries(columns).flatMap(([key, { label, aliases = [] }]) =>
      [key, label.en, label.ar, ...aliases].map((heading) => [foldHeading(heading), key])
    )
  );

  let header: Header = { rowIndex: 0, keys: [], matchCount: 0 };
  for (const [rowIndex, cells] of grid.slice(0, HEADER_SEARCH_LINES).entries()) {
    const keys = cells
      .slice(0, HEADER_SEARCH_COLUMNS)
      .map((cell) => keysByHeading.get(foldHeading(cell)));
    const matchCount = new Set(keys.filter(Boolean)).size;
    if (matchCount > header.matchCount) header = { rowIndex, keys, matchCount };
  }
  return header;
}
