import { Readable } from 'node:stream';

import { CURRENCY_DECIMALS, formatDecimal, type Money } from '@qamariya/contracts/money';
import { stripDirectionMarks } from '@qamariya/contracts/text';
import { type Options, stringify } from 'csv-stringify';

import type { FileReply } from '#platform';

import { escapeFormula } from './formula-escape';

/** A `Money` cell is written as a plain decimal in major units, which a spreadsheet can sum. */
export type CsvRow = readonly (string | number | Money | null)[];

const CSV_OPTIONS: Options = {
  // Without a byte order mark, Excel decodes the file in the system code page.
  bom: true,
  record_delimiter: 'windows',
  quoted_string: true,
  cast: {
    string: (text) => escapeFormula(stripDirectionMarks(text)),
    object: (cell) => {
      const { amount, currency } = cell as Money;
      return formatDecimal(amount, CURRENCY_DECIMALS[currency]);
    },
  },
};

/** Creates a CSV download. `rows` starts with the headings and is consumed as the client reads. */
export function createCsvReply(
  filename: string,
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>
): FileReply & { content: Readable } {
  return {
    filename,
    contentType: 'text/csv; charset=utf-8',
    content: Readable.from(rows).compose(stringify(CSV_OPTIONS)),
  };
}
