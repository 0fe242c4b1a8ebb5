import { isUtf8 } from 'node:buffer';

import { type SheetColumns, sheetRefusals } from '@qamariya/contracts/sheets';
import Papa from 'papaparse';

import { findHeader, HEADER_SEARCH_LINES } from './find-header';
import { type Grid, MAX_GRID_LINES } from './grid';

const DELIMITERS = [',', ';', '\t', '|', '؛'];

/** Selects the delimiter that reveals the most headings. Title rows mislead the parser's guess. */
function selectDelimiter(text: string, columns: SheetColumns): string | undefined {
  const matchCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_LINES });
    return findHeader(data, columns).matchCount;
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

export function readCsv(file: Buffer, columns: SheetColumns): Grid {
  // UTF-16 without a byte order mark can be valid UTF-8, but it contains NUL bytes.
  if (!isUtf8(file) || file.includes(0)) throw sheetRefusals.notUtf8();

  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text, columns),
    preview: MAX_GRID_LINES,
  });

  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw sheetRefusals.unbalancedQuote({ line: (quoteError.row ?? 0) + 1 });
  if (meta.truncated) throw sheetRefusals.tooManyRows();
  return data;
}
