import { inboundEndpoints, inboundSheetImport } from '@qamariya/contracts/partner-network';
import { partnerEndpoints } from '@qamariya/contracts/partners';
import { beforeEach, describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { createId } from '#platform';
import { getOperator, setUpTestServer } from '#test';

const HEADER = 'Reference,Sender name,Receiver name,Receiver phone,Amount,Currency';
const ROW = '1001,علي أحمد,آمنة محمد,712345601,1500.50,SAR';
const EXPECTED_REMITTANCE = {
  partnerReference: '1001',
  senderName: 'علي أحمد',
  receiverName: 'آمنة محمد',
  receiverPhone: '+967712345601',
  amount: 150_050,
  currency: 'SAR',
  status: 'available',
};

const server = setUpTestServer();
let operator;
let partner;

beforeEach(async () => {
  operator = await getOperator(server);
  const name = { en: createId(), ar: 'شركة' };
  partner = await operator.call(partnerEndpoints.create, {
    body: { name, countries: ['SA'], feeBasisPoints: 100 },
  });
});

function uploadFile(file, mode = 'import') {
  return operator.call(inboundSheetImport, { params: { id: partner.id }, body: { mode }, file });
}

function uploadLines(lines, mode) {
  return uploadFile(Buffer.from(lines.join('\r\n')), mode);
}

async function listRecorded() {
  const { items } = await operator.call(inboundEndpoints.list);
  return items.filter((item) => item.partnerName.en === partner.name.en);
}

describe('a sheet gives the clean result', () => {
  it.each([
    ['as the template has it', [HEADER, ROW]],
    ['with a title and empty rows', ['Daily sheet, 7 January', '', HEADER, ',,,,,', ROW, '']],
    [
      'with number formats on identifiers',
      [HEADER, '"1,001",علي أحمد,آمنة محمد,712345601.00,1500.5,SAR'],
    ],
    ['with semicolons', [HEADER, ROW].map((line) => line.replaceAll(',', ';'))],
    [
      'with Arabic headings, digits and currency',
      [
        '\ufeffم,العملة,المبلغ,رقم الجوال,اسم المستفيد,المرسل,رقم الحواله',
        '١,ريال سعودى,١٬٥٠٠٫٥٠,٠٧١٢٣٤٥٦٠١,آمنة محمد,علي أحمد,١٠٠١',
      ],
    ],
  ])('%s', async (_description, lines) => {
    await uploadLines(lines);
    expect(await listRecorded()).toMatchObject([EXPECTED_REMITTANCE]);
  });

  it('as a workbook with numeric cells', async () => {
    const rows = [HEADER.split(','), [1001, 'علي أحمد', 'آمنة محمد', 967712345601, 1500.5, 'ر.س']];
    await uploadFile(
      await writeXlsxFile(
        rows.map((cells) => cells.map((value) => ({ value }))),
        { buffer: true }
      )
    );
    expect(await listRecorded()).toMatchObject([EXPECTED_REMITTANCE]);
  });
});

it('records nothing in a preview', async () => {
  expect((await uploadLines([HEADER, ROW], 'preview')).counts.create).toBe(1);
  expect(await listRecorded()).toEqual([]);
});

it('adds nothing when imported twice', async () => {
  await uploadLines([HEADER, ROW]);
  expect((await uploadLines([HEADER, ROW])).counts).toMatchObject({ create: 0, skip: 1 });
});

it('adds nothing when Excel has dropped the leading zeros of a reference', async () => {
  await uploadLines([HEADER, `00${ROW}`]);
  await uploadLines([HEADER, ROW]);
  expect(await listRecorded()).toHaveLength(1);
});

it('records a row once under concurrent imports', async () => {
  await Promise.all([uploadLines([HEADER, ROW]), uploadLines([HEADER, ROW])]);
  expect(await listRecorded()).toHaveLength(1);
});

it.each([
  ['a bare ريال', '1002,علي أحمد,سعيد محمد,712345602,300,ريال', 'which currency'],
  [
    'an ambiguous amount',
    '1002,علي أحمد,سعيد محمد,712345602,50.000,YER',
    'thousands or a fraction',
  ],
  ['a short phone', '1002,علي أحمد,سعيد محمد,7123,300,SAR', 'phone number'],
  ['a reused reference', '1001,علي أحمد,سعيد محمد,712345602,300,SAR', 'different details'],
  ['the number of the operator', '1002,علي أحمد,سعيد محمد,770000001,300,SAR', 'Another operator'],
])(
  'names the row with %s and imports the rest',
  async (_description, invalidRow, expectedCause) => {
    const { errors } = await uploadLines([HEADER, ROW, invalidRow]);
    expect(errors).toEqual([{ line: 3, message: expect.stringContaining(expectedCause) }]);
    expect(await listRecorded()).toMatchObject([EXPECTED_REMITTANCE]);
  }
);
