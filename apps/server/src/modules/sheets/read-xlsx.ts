import { Refusal } from '@qamariya/contracts/http';
import { MAX_UNPACKED_SHEET_BYTES, sheetRefusals } from '@qamariya/contracts/sheets';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { type CellValue, readSheet } from 'read-excel-file/universal';

import { type Grid, MAX_GRID_LINES } from './grid';

/** DEFLATE expands about 1,000 times at most, so one chunk overshoots the limit by 4 MB at most. */
const CHUNK_BYTES = 4096;
const MAX_ENTRY_COUNT = 500;
const EXCEL_MAX_ROWS = 1_048_576;
const EXCEL_SIGNIFICANT_DIGITS = 15;

const ADDRESS_ATTRIBUTE = /(?<!xmlns:)\br\s*=\s*["']([^"'<]*)/g;
const EMPTY_CELL = /<c [^<>]*\/>/g;
/** A row number, or a cell address in the columns A to AZ. */
const SUPPORTED_ADDRESS = /^(A?[A-Z]?)(\d+)$/;

/** Unpacks the XML entries. It counts inflated bytes, because an archive's declared sizes can lie. */
function unpackXmlEntries(file: Buffer): Record<string, Buffer> {
  const entries: Record<string, Buffer> = {};
  let entryCount = 0;
  let unpackedBytes = 0;

  const archive = new Unzip((entry) => {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) throw sheetRefusals.workbookTooLarge();
    if (!/\.(xml|rels)$/.test(entry.name)) return;

    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    archive.push(file.subarray(offset, endOffset), endOffset >= file.length);
    if (unpackedBytes > MAX_UNPACKED_SHEET_BYTES) throw sheetRefusals.workbookTooLarge();
  }
  return entries;
}

/** The parser allocates every cell up to the last value, so one distant cell could exhaust memory. */
function assertCompactWorksheet(xml: string): void {
  for (const [, address = ''] of xml.replace(EMPTY_CELL, '').matchAll(ADDRESS_ATTRIBUTE)) {
    const [, column, line] = SUPPORTED_ADDRESS.exec(address) ?? [];
    const maxLine = column ? MAX_GRID_LINES : EXCEL_MAX_ROWS;
    if (line === undefined || Number(line) > maxLine) throw sheetRefusals.workbookTooLarge();
  }
}

/** Formats a number as Excel shows it: 15 significant digits, then scientific notation. */
function formatNumber(value: number): string {
  const rounded = Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS));
  return rounded >= 10 ** EXCEL_SIGNIFICANT_DIGITS ? rounded.toExponential() : String(rounded);
}

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
}

/** Reads the first worksheet of a workbook. */
export async function readXlsx(file: Buffer): Promise<Grid> {
  try {
    const entries = unpackXmlEntries(file);
    for (const entry of Object.values(entries)) {
      if (entry.includes('sheetData')) assertCompactWorksheet(entry.toString());
    }
    // Repacking guarantees that the parser reads exactly the bytes that were checked.
    const rows = await readSheet(zipSync(entries, { level: 0 }));
    return rows.map((cells) => cells.map(formatCell));
  } catch (error) {
    throw error instanceof Refusal ? error : sheetRefusals.unreadable();
  }
}
