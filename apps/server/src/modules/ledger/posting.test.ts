import { beforeAll, describe, expect, it } from 'vitest';

import { createId, runTransaction } from '#platform';
import { createAccount, getBalance, setUpTestServer } from '#test';

import { postEntries } from './posting';

const server = setUpTestServer();
let account;

beforeAll(async () => {
  account = await createAccount(server, { balances: { YER: 100 } });
});

function postFee(tx, { walletAmount, feeAmount, feeCurrency = 'YER' }) {
  postEntries(tx, {
    kind: 'fee',
    refId: createId(),
    currency: 'YER',
    entries: [
      { account: 'wallet', ownerId: account.id, amount: walletAmount },
      { account: 'fees', amount: feeAmount, currency: feeCurrency },
    ],
  });
}

describe('the database', () => {
  it.each([
    ['does not sum to zero', { walletAmount: -10, feeAmount: 9 }],
    [
      'sums to zero only across currencies',
      { walletAmount: -10, feeAmount: 10, feeCurrency: 'USD' },
    ],
  ])('rejects a posting that %s', async (_case, posting) => {
    await expect(
      runTransaction(server.context, (tx) => postFee(tx, posting))
    ).rejects.toMatchObject({
      constraint: 'ledger_entries_balanced',
    });
  });

  it.each([
    'update ledger_entries set amount = 0',
    'delete from ledger_entries',
    'truncate ledger_entries',
  ])('rejects "%s"', async (statement) => {
    await expect(server.context.db.$client.query(statement)).rejects.toThrow('append-only');
  });

  it('rejects a negative wallet', async () => {
    await expect(
      server.context.db.$client.query('update wallets set balance = -1')
    ).rejects.toMatchObject({
      constraint: 'wallets_balance_non_negative',
    });
  });
});

describe('runTransaction', () => {
  it('rejects when the body ignores a failed statement', async () => {
    const transaction = runTransaction(server.context, (tx) =>
      tx.execute('select 1 / 0').catch(() => undefined)
    );
    await expect(transaction).rejects.toThrow('COMMIT ended as ROLLBACK');
  });

  it('rolls back a posting when a deferred write fails before reaching the database', async () => {
    const transaction = runTransaction(server.context, (tx) => {
      postFee(tx, { walletAmount: -10, feeAmount: 10 });
      tx.defer(Promise.reject(new Error('No value for placeholder')));
    });
    await expect(transaction).rejects.toThrow('No value for placeholder');
    expect(await getBalance(account)).toBe(100);
  });
});
