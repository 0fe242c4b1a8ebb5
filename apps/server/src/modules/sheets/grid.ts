import { MAX_SHEET_ROWS } from '@qamariya/contracts/sheets';

/** The cells of a sheet as text. The row at index 0 is line 1. */
export type Grid = string[][];

/** The limit on lines of any kind, including titles and empty rows. */
export const MAX_GRID_LINES = 10 * MAX_SHEET_ROWS;
