import { statementEndpoints } from '@qamariya/contracts/books';
import { addDays, DAY_MS, getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';

import { postEntries } from '#modules/ledger';
import { createId, runTransaction } from '#platform';
import { createAccount, sendTransfer, setUpTestServer } from '#test';

import { dayTotalsSweep } from './day-totals-sweep';

const server = setUpTestServer();
let customer;
let query;

function moveClockTo(date, offsetMs) {
  server.clock.advance(getAdenDayStart(date).getTime() + offsetMs - server.clock.now().getTime());
}

async function downloadText(account, endpoint, options) {
  return Buffer.from(await account.call(endpoint, { query, ...options })).toString();
}

/** The period is one day. Transfers fall just before, inside and just after it in Asia/Aden. */
beforeAll(async () => {
  customer = await createAccount(server, { fullName: '<b>هدى</b> عمر', balances: { YER: 10_000 } });
  const other = await createAccount(server, { fullName: '=SUM(A1) سالم', balances: { YER: 900 } });
  const date = addDays(getAdenDate(server.clock.now()), 2);
  query = { from: date, to: date };

  moveClockTo(date, -60_000);
  await sendTransfer(customer, other, { amount: 1000 });
  moveClockTo(date, 0);
  await sendTransfer(customer, other, { amount: 2000 });
  // The period has both swept and newer entries.
  await dayTotalsSweep.run(server.context);
  await sendTransfer(other, customer, { amount: 500 });
  await dayTotalsSweep.run(server.context);
  moveClockTo(date, DAY_MS - 60_000);
  await sendTransfer(customer, other, { amount: 300 });
  moveClockTo(date, DAY_MS);
  await sendTransfer(customer, other, { amount: 40 });
});

describe('a statement', () => {
  it('sums the entries between its Asia/Aden midnights', async () => {
    expect(await customer.call(statementEndpoints.getSummary, { query })).toEqual({
      openingBalance: 9000,
      moneyIn: 500,
      moneyOut: 2300,
      closingBalance: 7200,
      lineCount: 3,
    });
  });

  it('is empty for a wallet without entries', async () => {
    const options = { query: { ...query, currency: 'SAR' } };
    expect(await customer.call(statementEndpoints.listLines, options)).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it('carries the running balance across pages', async () => {
    const firstPage = await customer.call(statementEndpoints.listLines, {
      query: { ...query, limit: 2 },
    });
    const lastPage = await customer.call(statementEndpoints.listLines, {
      query: { ...query, cursor: firstPage.nextCursor },
    });
    const balances = [...firstPage.items, ...lastPage.items].map((line) => line.balance);
    expect(balances).toEqual([7000, 7500, 7200]);
  });

  it('masks recipients and names senders', async () => {
    const { items } = await customer.call(statementEndpoints.listLines, { query });
    expect(items.slice(0, 2).map((line) => line.counterparty)).toEqual([
      '=SU*** س***',
      '=SUM(A1) سالم',
    ]);
  });

  it.each([
    [{ from: '2026-03-02', to: '2026-03-01' }, 'The end date is before the start date'],
    [{ from: '2025-01-01', to: '2026-01-02' }, 'Choose a period of at most one year'],
  ])('refuses the period %o', async (period, message) => {
    await expect(
      customer.call(statementEndpoints.getSummary, { query: period })
    ).rejects.toMatchObject({ message });
  });
});

describe('the CSV file', () => {
  it('starts with a byte order mark and Arabic headings', async () => {
    const csv = await downloadText(customer, statementEndpoints.downloadCsv, { language: 'ar' });
    expect(csv).toMatch(/^\ufeff"التاريخ"/);
  });

  it('runs from the opening to the closing balance', async () => {
    const csv = await downloadText(customer, statementEndpoints.downloadCsv);
    const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
    expect(data.map((row) => row['Balance (YER)'])).toEqual([
      '9000',
      '7000',
      '7500',
      '7200',
      '7200',
    ]);
  });

  it('keeps a name from becoming a formula', async () => {
    expect(await downloadText(customer, statementEndpoints.downloadCsv)).toContain(
      `"'=SUM(A1) سالم"`
    );
  });
});

it('escapes a name in the printed page', async () => {
  const html = await downloadText(customer, statementEndpoints.renderHtml);
  expect(html).toContain('&#60;b&#62;هدى&#60;/b&#62; عمر');
});

describe('a statement of 2,001 lines', () => {
  let account;
  let options;

  beforeAll(async () => {
    account = await createAccount(server);
    const today = getAdenDate(server.clock.now());
    options = { query: { from: today, to: today } };
    const credits = Array(2001).fill({ account: 'wallet', ownerId: account.id, amount: 1 });
    const entries = [...credits, { account: 'losses', amount: -2001 }];
    await runTransaction(server.context, (tx) =>
      postEntries(tx, { kind: 'refund', refId: createId(), currency: 'YER', entries })
    );
  });

  it('is complete as CSV', async () => {
    const csv = await downloadText(account, statementEndpoints.downloadCsv, options);
    expect(csv.match(/"Refund"/g)).toHaveLength(2001);
  });

  it('is refused for printing', async () => {
    await expect(account.call(statementEndpoints.renderHtml, options)).rejects.toMatchObject({
      code: 'statement_too_long',
    });
  });
});
