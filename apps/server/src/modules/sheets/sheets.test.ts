import { buffer } from 'node:stream/consumers';

import { createTypedAmountSchema } from '@qamariya/contracts/money';
import { MAX_SHEET_ROWS } from '@qamariya/contracts/sheets';
import { createTextSchema, phoneSchema } from '@qamariya/contracts/text';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { z } from 'zod';

import { buildSheetReport, createCsvReply, type CsvRow, readSheet } from '.';

const columns = {
  name: { label: { en: 'Receiver name', ar: 'اسم المستلم' }, aliases: ['المستفيد'] },
  phone: { label: { en: 'Phone', ar: 'الهاتف' } },
  amount: { label: { en: 'Amount', ar: 'المبلغ' } },
  note: { label: { en: 'Note', ar: 'ملاحظة' }, optional: true },
};
const rowSchema = z.object({
  name: createTextSchema({ max: 100 }),
  phone: phoneSchema,
  amount: createTypedAmountSchema('USD'),
  note: createTextSchema({ max: 100 }).optional(),
});

const HEADINGS = ['Receiver name', 'Phone', 'Amount'];
const HEADER = HEADINGS.join();
const ROW = 'سالم أحمد,771234567,1200.50';
const EXPECTED_VALUE = { name: 'سالم أحمد', phone: '+967771234567', amount: 120_050 };

function readFile(content: string | Uint8Array) {
  return readSheet(Buffer.from(content), { columns, rowSchema, language: 'en' });
}

function createWorkbook(rows: (string | number)[][]) {
  return writeXlsxFile(
    rows.map((cells) => cells.map((value) => ({ value }))),
    { buffer: true }
  );
}

async function createEditedWorkbook(editXml: (xml: string) => string) {
  const entries = unzipSync(await createWorkbook([HEADINGS, ROW.split(',')]));
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[path] ?? new Uint8Array());
  return zipSync({ ...entries, [path]: strToU8(editXml(xml)) });
}

function writeCsv(rows: Iterable<CsvRow> | AsyncIterable<CsvRow>) {
  return buffer(createCsvReply('rows.csv', rows).content);
}

describe('reading CSV', () => {
  test.each(
    Object.entries({
      'clean input': `${HEADER}\n${ROW}`,
      'a byte order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
      'title rows': `Daily sheet, 7 January\n\n${HEADER}\n${ROW}`,
      'semicolons under a title': `a, b, c\n${HEADINGS.join(';')}\nسالم أحمد;771234567;1,200.50`,
      'empty rows': `${HEADER}\n\n,,\n${ROW}\n , ,\n`,
      'a repeated header': `${HEADER}\n${ROW}\n${HEADER}`,
      'Arabic headings and digits': 'إسم المستلم,هاتف,المبلغ (دولار)\nسالم أحمد,٧٧١٢٣٤٥٦٧,١٬٢٠٠٫٥٠',
      'reordered and unknown columns': '#,AMOUNT,المستفيد,phone\n1,1200.5,سالم أحمد,771234567',
    })
  )('reads %s', async (_name, content) => {
    expect(await readFile(content)).toMatchObject({
      rows: [{ value: EXPECTED_VALUE }],
      errors: [],
    });
  });

  test.each([
    ['سالم,771234567,"12,50"', 'Amount (12,50): A comma separates thousands only'],
    ['سالم,771234567,', 'Amount: This field is required'],
    ['سالم,771234567,1,200', 'more cells than there are headings'],
    ['سالم,9.67771E+11,5', 'Phone (9.67771E+11): Excel shortened this number'],
  ])('reports the line and cause of the invalid row %s', async (row, expectedMessage) => {
    expect(await readFile(`Title\n${HEADER}\n\n${row}\n${ROW}`)).toEqual({
      rows: [{ line: 5, value: EXPECTED_VALUE }],
      errors: [{ line: 4, message: expect.stringContaining(expectedMessage) }],
    });
  });

  test.each([
    ['sheet_not_utf8', Buffer.from(`${HEADER}\n\xd3\xc7\xe1\xe3,771234567,5`, 'latin1')],
    ['sheet_not_utf8', Buffer.from(`${HEADER}\n${ROW}`, 'utf16le')],
    ['sheet_unbalanced_quote', `${HEADER}\n"${ROW}\n${ROW}`],
    ['sheet_duplicate_column', `${HEADER},المبلغ\n${ROW},5`],
    ['sheet_no_rows', HEADER],
    ['sheet_too_many_rows', HEADER + `\n${ROW}`.repeat(MAX_SHEET_ROWS + 1)],
  ])('refuses with %s', async (code, content) => {
    await expect(readFile(content)).rejects.toMatchObject({ code });
  });

  test('does not read a split amount as an amount and a note', async () => {
    const sheet = await readFile(`${HEADER},Note\nسالم,771234567,1,200,`);
    expect(sheet).toMatchObject({ rows: [], errors: [{ line: 2 }] });
  });

  test('names the missing required columns', async () => {
    await expect(readFile('Phone\n771234567')).rejects.toThrow('not found: Receiver name, Amount');
  });
});

describe('reading XLSX', () => {
  test('reads numeric cells under a title row', async () => {
    const rows = [['كشف اليوم'], [], HEADINGS, ['سالم أحمد', 967771234567, 1200.5000000000002]];
    const sheet = await readFile(await createWorkbook(rows));
    expect(sheet).toEqual({ rows: [{ line: 4, value: EXPECTED_VALUE }], errors: [] });
  });

  test('refuses a workbook that unpacks past the limit', async () => {
    const workbook = await createEditedWorkbook((xml) => xml + ' '.repeat(11_000_000));
    await expect(readFile(workbook)).rejects.toMatchObject({ code: 'sheet_workbook_too_large' });
  });

  test('refuses a value in a distant cell', async () => {
    const workbook = await createEditedWorkbook((xml) => xml.replace('"C2"', '"XFD1048576"'));
    await expect(readFile(workbook)).rejects.toMatchObject({ code: 'sheet_workbook_too_large' });
  });

  test('refuses a truncated workbook', async () => {
    const workbook = (await createWorkbook([HEADINGS])).subarray(0, 600);
    await expect(readFile(workbook)).rejects.toMatchObject({ code: 'sheet_unreadable' });
  });
});

describe('writing CSV', () => {
  test('writes a byte order mark, quoted text and money as a plain decimal', async () => {
    const csv = await writeCsv([['سالم "أحمد"', 3, null, { amount: -1250, currency: 'USD' }]]);
    expect(csv.toString()).toBe('\ufeff"سالم ""أحمد""",3,,-12.50\r\n');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\u200f=1'])('escapes %j', async (text) => {
    expect((await writeCsv([[text]])).toString()).toMatch(/^\ufeff"'/);
  });

  test('writes escaped text that imports unchanged', async () => {
    const { rows } = await readFile(await writeCsv([HEADINGS, ['=سالم', '+967771234567', 5]]));
    expect(rows[0]?.value).toEqual({ name: '=سالم', phone: '+967771234567', amount: 500 });
  });

  test('fails the stream when the row source fails', async () => {
    function* generateRows() {
      yield HEADINGS;
      throw new Error('Connection lost');
    }
    await expect(writeCsv(generateRows())).rejects.toThrow('Connection lost');
  });
});

test('a report counts a row with two errors once', () => {
  const errors = ['Phone', 'Amount'].map((message) => ({ line: 2, message }));
  expect(buildSheetReport([], errors).counts.invalid).toBe(1);
});
