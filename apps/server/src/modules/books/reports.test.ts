import { booksEndpoints } from '@qamariya/contracts/books';
import { addDays, DAY_MS, getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { postEntries } from '#modules/ledger';
import { createId, runTransaction } from '#platform';
import {
  cancelRemittance,
  createAccount,
  createWithdrawal,
  getManualPartner,
  listLedgerErrors,
  openCounter,
  payBill,
  runConcurrently,
  sendRemittance,
  setUpTestServer,
} from '#test';

import { dayTotalsSweep } from './day-totals-sweep';

const server = setUpTestServer();
let teller;
let customer;
let today;

beforeAll(async () => {
  teller = await openCounter(server);
  customer = await createAccount(server, { balances: { YER: 1_000_000, USD: 10_000 } });
});

/** Each test has an Asia/Aden day of its own. */
beforeEach(() => {
  const now = server.clock.now();
  today = addDays(getAdenDate(now), 1);
  server.clock.advance(getAdenDayStart(today).getTime() - now.getTime());
});

function getIncome() {
  return teller.call(booksEndpoints.getIncome, { query: { from: today, to: today } });
}

function getTillReport(date = today) {
  return teller.call(booksEndpoints.getTillReport, {
    params: { id: teller.branchId },
    query: { date },
  });
}

function recordSettlement(body, options = {}) {
  return teller.call(booksEndpoints.recordSettlement, {
    ...options,
    body: { direction: 'paid', currency: 'YER', reference: 'TRF-1', ...body },
  });
}

function postTestEntries(tx, kind, entries) {
  postEntries(tx, { kind, refId: createId(), currency: 'YER', entries });
}

describe('the trial balance', () => {
  it('leaves out entries after its date', async () => {
    await createWithdrawal(customer, 4000);
    const query = { date: addDays(today, -1) };
    const { items } = await teller.call(booksEndpoints.getTrialBalance, { query });
    expect(items.filter((item) => item.currency === 'YER')).toEqual([
      { account: 'till', currency: 'YER', amount: -1_000_000 },
      { account: 'wallet', currency: 'YER', amount: 1_000_000 },
    ]);
  });

  it('is unchanged by concurrent runs of the day totals sweep', async () => {
    await sendRemittance(customer);
    const expected = await teller.call(booksEndpoints.getTrialBalance);
    await Promise.all(runConcurrently(3, () => dayTotalsSweep.run(server.context)));
    expect(await teller.call(booksEndpoints.getTrialBalance)).toEqual(expected);
  });

  it('keeps an entry that commits after one with a larger id was swept', async () => {
    await runTransaction(server.context, async (tx) => {
      postTestEntries(tx, 'fee', [
        { account: 'losses', amount: -5 },
        { account: 'fees', amount: 5 },
      ]);
      await tx.execute('select');
      await teller.depositCash(customer, { amount: 100 });
      await dayTotalsSweep.run(server.context);
    });
    expect(await listLedgerErrors(server)).toEqual([]);
  });
});

describe('income', () => {
  it('adds swept and newer entries', async () => {
    await sendRemittance(customer);
    await dayTotalsSweep.run(server.context);
    await sendRemittance(customer);
    expect((await getIncome()).income).toEqual([{ kind: 'fee', currency: 'YER', amount: 500 }]);
  });

  it('is net of refunded fees', async () => {
    await cancelRemittance(customer, await sendRemittance(customer));
    expect((await getIncome()).income).toEqual([{ kind: 'fee', currency: 'YER', amount: 0 }]);
  });

  it('values dollars sold at 535 against the buy rate of 530', async () => {
    await runTransaction(server.context, (tx) =>
      postTestEntries(tx, 'exchange', [
        { account: 'wallet', ownerId: customer.id, amount: -53_500 },
        { account: 'exchange_position', amount: 53_500 },
        { account: 'exchange_position', amount: -10_000, currency: 'USD' },
        { account: 'wallet', ownerId: customer.id, amount: 10_000, currency: 'USD' },
      ])
    );
    expect((await getIncome()).exchangeResult).toBe(500);
  });
});

it('counts deposits and wallet payments in the day’s volume', async () => {
  await teller.depositCash(customer, { amount: 7000 });
  await sendRemittance(customer);
  const { YER: days } = await teller.call(booksEndpoints.getDailyFigures);
  expect(days.at(-1)).toEqual({ date: today, volume: 57_250, income: 250 });
});

describe('the till report', () => {
  it('sums the day’s cash by kind', async () => {
    await teller.depositCash(customer, { amount: 7000 });
    await teller.depositCash(customer, { amount: 1000 });
    await teller.payVoucher((await createWithdrawal(customer, 3000)).voucher.code);
    expect((await getTillReport()).movements).toMatchObject([
      { kind: 'deposit', amount: 8000, entryCount: 2 },
      { kind: 'withdrawal', amount: -3000, entryCount: 1 },
    ]);
  });

  it('opens with the previous day’s closing balance', async () => {
    await teller.depositCash(customer, { amount: 7000 });
    const { openingBalance } = await getTillReport();
    server.clock.advance(DAY_MS);
    expect(await getTillReport(addDays(today, 1))).toMatchObject({
      openingBalance: openingBalance + 7000,
      closingBalance: openingBalance + 7000,
    });
  });

  it('shows a deposit that awaits approval apart from the posted cash', async () => {
    await teller.depositCash(customer, { amount: 2_000_000 });
    expect(await getTillReport()).toMatchObject({ moneyIn: 0, pendingDeposits: 2_000_000 });
  });

  it('counts cash from the treasury as taken in', async () => {
    await recordSettlement({ account: 'till', ownerId: teller.branchId, amount: 20_000 });
    expect(await getTillReport()).toMatchObject({ moneyIn: 20_000, moneyOut: 0 });
  });
});

describe('partner settlements', () => {
  let partnerAccount;
  beforeAll(async () => {
    partnerAccount = { account: 'partner', ownerId: (await getManualPartner(customer)).id };
  });

  async function getPosition(currency) {
    const { items } = await teller.call(booksEndpoints.listPartnerPositions);
    const { balances } = items.find(({ id }) => id === partnerAccount.ownerId);
    return balances.find((balance) => balance.currency === currency)?.amount;
  }

  it('reduce what the company owes', async () => {
    await runTransaction(server.context, (tx) =>
      postTestEntries(tx, 'remit_out', [
        { account: 'wallet', ownerId: customer.id, amount: -5000 },
        { ...partnerAccount, amount: 5000 },
      ])
    );
    await recordSettlement({ ...partnerAccount, amount: 2000 });
    expect(await getPosition('YER')).toBe(3000);
  });

  it('post once for a repeated key', async () => {
    const body = { ...partnerAccount, direction: 'received', currency: 'SAR', amount: 900 };
    const options = { idempotencyKey: createId() };
    await Promise.all(runConcurrently(3, () => recordSettlement(body, options)));
    expect(await getPosition('SAR')).toBe(900);
  });

  it('refuse an unknown partner', async () => {
    await expect(
      recordSettlement({ account: 'partner', ownerId: teller.branchId, amount: 1 })
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('biller settlements', () => {
  const billerAccount = { account: 'billers', ownerId: null };

  it('reduce what the company owes for confirmed bills', async () => {
    await payBill(customer, { amount: 5000 });
    await recordSettlement({ ...billerAccount, amount: 2000 });
    const { items } = await teller.call(booksEndpoints.listPartnerPositions);
    expect(items.at(-1)).toMatchObject({
      account: 'billers',
      balances: [{ currency: 'YER', amount: 3000 }],
    });
  });

  it('are listed apart from the settlements of an owner', async () => {
    const expected = await recordSettlement({ ...billerAccount, amount: 100 });
    await recordSettlement({ account: 'till', ownerId: teller.branchId, amount: 100 });
    const { items } = await teller.call(booksEndpoints.listSettlements);
    expect(items[0]).toEqual(expected);
  });

  it('are the only ones accepted without an owner', async () => {
    await expect(
      recordSettlement({ account: 'partner', ownerId: null, amount: 1 })
    ).rejects.toMatchObject({ status: 404 });
  });
});
