import { z } from 'zod';

import type { Endpoint, Role } from '../http';
import type { LocalizedText } from '../language';

const MAX_SHEET_BYTES = 2_000_000;

export interface SheetColumn {
  /** The heading in both languages. Case, spacing and Arabic spelling variants are ignored. */
  label: LocalizedText;
  /** Further headings that identify the column. */
  aliases?: readonly string[];
  /** Lets a sheet omit the column. */
  optional?: boolean;
}
export type SheetColumns = Record<string, SheetColumn>;

const sheetEntrySchema = z.object({
  /** The row number that a spreadsheet program shows. */
  line: z.int(),
  outcome: z.enum(['create', 'update', 'skip']),
  title: z.string(),
  subtitle: z.string(),
});
/** A valid row and what importing it does. `skip` means that it is already recorded. */
export type SheetEntry = z.infer<typeof sheetEntrySchema>;

const sheetRowErrorSchema = z.object({ line: z.int(), message: z.string() });
export type SheetRowError = z.infer<typeof sheetRowErrorSchema>;

const sheetReportSchema = z.object({
  /** Row counts over the whole sheet. `entries` and `errors` hold only the first rows. */
  counts: z.object({ create: z.int(), update: z.int(), skip: z.int(), invalid: z.int() }),
  entries: z.array(sheetEntrySchema),
  errors: z.array(sheetRowErrorSchema),
});
export type SheetReport = z.infer<typeof sheetReportSchema>;

const importTemplate = {
  method: 'POST',
  upload: { maxBytes: MAX_SHEET_BYTES },
  body: z.object({ mode: z.enum(['preview', 'import']).default('preview') }),
  response: sheetReportSchema,
} as const;

interface SheetImportDeclaration {
  path: string;
  summary: string;
  access: Role;
  columns: SheetColumns;
}
export type SheetImportContract = typeof importTemplate & SheetImportDeclaration;

/**
 * Declares an endpoint that takes a CSV or XLSX file. `mode: 'preview'` changes nothing, and
 * `mode: 'import'` applies the valid rows. Importing the same file again must add nothing.
 */
export function defineSheetImport<
  Declaration extends SheetImportDeclaration & Pick<Endpoint, 'params'>,
>(declaration: Declaration): typeof importTemplate & Declaration {
  return { ...importTemplate, ...declaration };
}
