import { isolateText, type Language, type LocalizedText } from '@qamariya/contracts/language';
import {
  MAX_SHEET_ROWS,
  type SheetColumns,
  sheetRefusals,
  type SheetRowError,
} from '@qamariya/contracts/sheets';
import { cleanText, stripDirectionMarks } from '@qamariya/contracts/text';
import { createErrorMap } from '@qamariya/contracts/validation';
import type { z } from 'zod';

import { findHeader, type Header } from './find-header';
import { unescapeFormula } from './formula-escape';
import type { Grid } from './grid';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const SCIENTIFIC_NOTATION = /^\d[.,]?\d*e\+\d+$/i;
const MAX_QUOTED_LENGTH = 40;

const EXTRA_CELLS: LocalizedText = {
  en: 'This row has more cells than there are headings. A comma inside a value may have split it',
  ar: 'خلايا هذا الصف أكثر من عناوين الأعمدة. ربما قسمت فاصلةٌ إحدى القيم',
};
const LOST_DIGITS: LocalizedText = {
  en: 'Excel shortened this number. Format the column as text and type it again',
  ar: 'اختصر إكسل هذا الرقم. اجعل تنسيق العمود نصاً ثم اكتبه من جديد',
};

export interface SheetRow<Value> {
  line: number;
  value: Value;
}

interface SheetOptions<Value> {
  columns: SheetColumns;
  /** Parses an object of trimmed cell texts by column key. An empty or absent cell is `undefined`. */
  rowSchema: z.ZodType<Value>;
  /** The language of the error messages. */
  language: Language;
}

function assertCompleteHeader({ keys }: Header, columns: SheetColumns, language: Language): void {
  const missingLabels: string[] = [];
  for (const [key, { label, optional }] of Object.entries(columns)) {
    if (keys.indexOf(key) !== keys.lastIndexOf(key)) {
      throw sheetRefusals.duplicateColumn({ column: label[language] });
    }
    if (!optional && !keys.includes(key)) missingLabels.push(label[language]);
  }
  if (missingLabels.length > 0) throw sheetRefusals.missingColumns({ columns: missingLabels });
}

/** Lists the rows under the header, without empty rows and repetitions of the header. */
function listDataRows(grid: Grid, header: Header): SheetRow<string[]>[] {
  const [headerRow, ...rows] = grid.slice(header.rowIndex).map((cells, index) => ({
    line: header.rowIndex + index + 1,
    value: cells.map((cell) => unescapeFormula(stripDirectionMarks(cell).trim())),
  }));
  const headerText = headerRow?.value.join();
  return rows.filter(({ value }) => value.some(Boolean) && value.join() !== headerText);
}

function parseRow<Value>(
  cells: string[],
  { keys }: Header,
  { columns, rowSchema, language }: SheetOptions<Value>
): { value: Value } | { messages: string[] } {
  // Even an empty extra cell can mean that an unquoted "1,200" has shifted the row.
  if (cells.length > keys.length) return { messages: [EXTRA_CELLS[language]] };

  const textsByKey: Record<string, string> = {};
  for (const [index, key] of keys.entries()) {
    if (key && cells[index]) textsByKey[key] = cells[index];
  }

  function describeCell(key: string, message: string): string {
    const label = columns[key]?.label[language];
    if (label === undefined) return message;
    const text = cleanText(textsByKey[key] ?? '').slice(0, MAX_QUOTED_LENGTH);
    return text ? `${label} (${isolateText(text, language)}): ${message}` : `${label}: ${message}`;
  }

  const lostDigitMessages = Object.entries(textsByKey)
    .filter(([, text]) => SCIENTIFIC_NOTATION.test(text))
    .map(([key]) => describeCell(key, LOST_DIGITS[language]));
  if (lostDigitMessages.length > 0) return { messages: lostDigitMessages };

  const result = rowSchema.safeParse(textsByKey, { error: createErrorMap(language) });
  if (result.success) return { value: result.data };
  return {
    messages: result.error.issues.map(({ path, message }) =>
      describeCell(String(path[0]), message)
    ),
  };
}

/**
 * Reads a CSV or XLSX upload. A problem with the whole file throws a refusal. A problem with one
 * row goes to `errors`, and the other rows are still returned.
 */
export async function readSheet<Value>(
  file: Buffer,
  options: SheetOptions<Value>
): Promise<{ rows: SheetRow<Value>[]; errors: SheetRowError[] }> {
  const { columns, language } = options;
  const isWorkbook = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const grid = isWorkbook ? await readXlsx(file) : readCsv(file, columns);

  const header = findHeader(grid, columns);
  assertCompleteHeader(header, columns, language);

  const dataRows = listDataRows(grid, header);
  if (dataRows.length === 0) throw sheetRefusals.noRows();
  if (dataRows.length > MAX_SHEET_ROWS) throw sheetRefusals.tooManyRows();

  const rows: SheetRow<Value>[] = [];
  const errors: SheetRowError[] = [];
  for (const { line, value: cells } of dataRows) {
    const result = parseRow(cells, header, options);
    if ('value' in result) rows.push({ line, value: result.value });
    else errors.push(...result.messages.map((message) => ({ line, message })));
  }
  return { rows, errors };
}
