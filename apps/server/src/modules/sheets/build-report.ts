import type { SheetEntry, SheetReport, SheetRowError } from '@qamariya/contracts/sheets';

const MAX_REPORTED_ENTRIES = 50;
const MAX_REPORTED_ERRORS = 100;

function takeFirstLines<Item extends { line: number }>(items: Item[], count: number): Item[] {
  return items.toSorted((first, second) => first.line - second.line).slice(0, count);
}

/** Builds the reply of a `defineSheetImport` endpoint from all valid rows and all errors. */
export function buildSheetReport(entries: SheetEntry[], errors: SheetRowError[]): SheetReport {
  const invalidLines = new Set(errors.map(({ line }) => line));
  const counts = { create: 0, update: 0, skip: 0, invalid: invalidLines.size };
  for (const { outcome } of entries) counts[outcome] += 1;

  return {
    counts,
    entries: takeFirstLines(entries, MAX_REPORTED_ENTRIES),
    errors: takeFirstLines(errors, MAX_REPORTED_ERRORS),
  };
}
