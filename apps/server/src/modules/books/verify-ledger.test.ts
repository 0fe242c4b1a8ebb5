import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { booksEndpoints } from '@qamariya/contracts/books';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createId, createLogger, runTransaction } from '#platform';
import {
  advanceClock,
  createAccount,
  createWithdrawal,
  DAY_SECONDS,
  getOperator,
  setUpTestServer,
  waitForJobs,
} from '#test';

import { features } from '../../features';
import { dayTotalsSweep } from './day-totals-sweep';
import { verifyLedger } from './verify-ledger';

const server = setUpTestServer({ logger: createLogger('silent') });
let customer;

beforeAll(async () => {
  customer = await createAccount(server, { balances: { YER: 10_000, USD: 500 } });
  await createWithdrawal(customer, 4000);
  await dayTotalsSweep.run(server.context);
});

async function listDifferences(batchSize = undefined) {
  return (await verifyLedger(server.context.db, features, batchSize)).differences;
}

/** Adds 7 to `column` in the rows that match `condition`, until the end of the test. */
async function injectDifference(table, column, condition) {
  const addAmount = (amount) =>
    server.context.db.$client.query(
      `update ${table} set ${column} = ${column} + $1 where ${condition}`,
      [amount]
    );
  await addAmount(7);
  onTestFinished(() => addAmount(-7));
}

function injectWalletDifference() {
  return injectDifference('wallets', 'balance', `user_id = '${customer.id}' and currency = 'USD'`);
}

function insertUncheckedEntry(postingId, amount) {
  return runTransaction(server.context, async (tx) => {
    await tx.execute(sql`alter table ledger_entries disable trigger apply_ledger_entries`);
    await tx.execute(sql`insert into ledger_entries (posting_id, account, currency, amount, kind, ref_id, created_at)
      values (${postingId}, 'fees', 'YER', ${amount}, 'fee', ${postingId}, now())`);
    await tx.execute(sql`alter table ledger_entries enable trigger apply_ledger_entries`);
  });
}

describe('verifyLedger', () => {
  it.each([1, 3, 1000])('accepts a correct ledger with a batch size of %i', async (batchSize) => {
    expect(await verifyLedger(server.context.db, features, batchSize)).toEqual({
      entryCount: 6,
      walletCount: 6,
      differences: [],
    });
  });

  it('finds a balance that differs from its entries', async () => {
    await injectWalletDifference();
    expect(await listDifferences(2)).toMatchObject([
      { invariant: 'wallet', subjectId: customer.id, currency: 'USD', expected: 500, actual: 507 },
    ]);
  });

  it('finds a holding account that differs from its open items', async () => {
    await injectDifference('cash_operations', 'amount', `type = 'withdrawal'`);
    expect(await listDifferences()).toMatchObject([
      { invariant: 'holding', account: 'withdrawals_payable', expected: 4007, actual: 4000 },
    ]);
  });

  it('finds day totals that differ from the entries', async () => {
    await injectDifference('ledger_day_totals', 'debits', `account = 'till' and currency = 'USD'`);
    expect(await listDifferences()).toMatchObject([
      { invariant: 'day_totals', account: 'till', expected: -500, actual: -507 },
    ]);
  });

  it('finds wallet day totals that differ from the entries', async () => {
    await injectDifference('wallet_day_totals', 'credits', `currency = 'USD'`);
    expect(await listDifferences()).toMatchObject([
      { invariant: 'day_totals', account: 'wallet', expected: 500, actual: 507 },
    ]);
  });

  it('finds an unbalanced posting', async () => {
    const postingId = createId();
    await insertUncheckedEntry(postingId, 7);
    onTestFinished(() => insertUncheckedEntry(postingId, -7));
    expect(await listDifferences()).toMatchObject([
      { invariant: 'posting', subjectId: postingId, expected: 0, actual: 7 },
    ]);
  });

  it('ignores a payment that commits while it runs', async () => {
    async function payDuringVerification() {
      await createWithdrawal(customer, 1);
      return [];
    }
    const holdings = [{ account: 'withdrawals_payable', sumOpenItems: payDuringVerification }];
    const { differences } = await verifyLedger(server.context.db, [{ holdings }, ...features]);
    expect(differences).toEqual([]);
  });
});

describe('stored checks', () => {
  async function listChecks() {
    const operator = await getOperator(server);
    return (await operator.call(booksEndpoints.listChecks)).items;
  }

  it('run once a day', async () => {
    const { length: earlierCount } = await listChecks();
    await advanceClock(server, DAY_SECONDS);
    await advanceClock(server, DAY_SECONDS);
    expect(await listChecks()).toHaveLength(earlierCount + 2);
  });

  it('hold the difference that a requested check finds', async () => {
    await injectWalletDifference();
    await (await getOperator(server)).call(booksEndpoints.requestCheck);
    await waitForJobs(server);
    const [latestCheck] = await listChecks();
    expect(latestCheck).toMatchObject({
      differenceCount: 1,
      differences: [{ invariant: 'wallet' }],
    });
  });

  it('alert the operators to a difference', async () => {
    const operator = await getOperator(server, 'secondOperator');
    await injectWalletDifference();
    await advanceClock(server, DAY_SECONDS);
    const { rows } = await server.context.db.execute(
      sql`select path from notices where user_id = ${operator.id}`
    );
    expect(rows).toContainEqual({ path: '/admin/books?report=checks' });
  });
});

describe('the ledger:verify script', () => {
  function runScript() {
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/verify-ledger.ts'], {
      env: { ...process.env, DATABASE_URL: server.options.databaseUrl },
    });
  }

  it('exits with 0 for a correct ledger', { timeout: 90_000 }, async () => {
    expect((await runScript()).stdout).toContain('Differences: 0');
  });

  it('exits with 1 and prints a difference', { timeout: 90_000 }, async () => {
    await injectWalletDifference();
    await expect(runScript()).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining(`wallet ${customer.id}, expected 5.00 USD, actual 5.07 USD`),
    });
  });
});
