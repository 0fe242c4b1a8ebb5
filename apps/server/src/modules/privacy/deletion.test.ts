import { activityEndpoints } from '@qamariya/contracts/activity';
import { identityEndpoints } from '@qamariya/contracts/identity';
import { deletionEndpoints, deletionQueue } from '@qamariya/contracts/privacy';
import { transferEndpoints } from '@qamariya/contracts/transfers';
import { beforeEach, describe, expect, it } from 'vitest';

import { listWallets, postEntries } from '#modules/ledger';
import { createId, runTransaction } from '#platform';
import {
  advanceClock,
  createAccount,
  createProduct,
  getBalance,
  getOperator,
  HOUR_SECONDS,
  placeOrder,
  sendTransfer,
  setOrderStatus,
  setUpTestServer,
  signIn,
  waitForJobs,
} from '#test';

const FIRST_TRANSFER = { idempotencyKey: 'first', note: 'For Salem' };

const server = setUpTestServer();
let account;
let relative;
let operator;
let request;

beforeEach(async () => {
  account = await createAccount(server);
  relative = await createAccount(server, { balances: { YER: 1000 } });
  operator = await getOperator(server);
  request = await requestDeletion();
});

function requestDeletion({ call, pinDigest } = account) {
  return call(deletionEndpoints.create, { body: { pinDigest } });
}

const approveRequest = () => operator.call(deletionQueue.approve, { params: request });
const getStage = async () =>
  (await operator.call(deletionQueue.get, { params: request })).details.request.stage;

describe('a deletion request', () => {
  it('is returned again when repeated', async () => {
    expect(await requestDeletion()).toMatchObject({ id: request.id, status: 'open' });
  });

  it('requires the PIN', async () => {
    await expect(requestDeletion({ ...relative, pinDigest: '0'.repeat(64) })).rejects.toMatchObject(
      { code: 'wrong_pin' }
    );
  });

  it('closes an empty account on approval', async () => {
    await approveRequest();
    await expect(account.call(identityEndpoints.getProfile)).rejects.toMatchObject({ status: 401 });
  });

  it('shows the reason of a rejection', async () => {
    await operator.call(deletionQueue.reject, { params: request, body: { reason: 'Court order' } });
    expect((await account.call(deletionEndpoints.getStatus)).request).toMatchObject({
      status: 'rejected',
      reason: 'Court order',
    });
  });

  it('cannot be withdrawn by another user', async () => {
    await expect(
      relative.call(deletionEndpoints.withdraw, { params: request })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('cannot be approved by its own operator', async () => {
    request = await requestDeletion(operator);
    await expect(approveRequest()).rejects.toMatchObject({ code: 'own_case' });
  });
});

describe('an approved request with a balance', () => {
  beforeEach(async () => {
    await sendTransfer(relative, account);
    await approveRequest();
  });

  it('lists the balance as a blocker', async () => {
    const { blockers } = await account.call(deletionEndpoints.getStatus);
    expect(blockers).toMatchObject([
      { code: 'balance', text: 'Withdraw or send your balance of 100 YER' },
    ]);
  });

  it('waits while the balance remains', async () => {
    await advanceClock(server, HOUR_SECONDS);
    expect(await getStage()).toBe('approved');
  });

  it('completes by itself once the balance is zero', async () => {
    await sendTransfer(account, relative);
    await advanceClock(server, 300);
    expect(await getStage()).toBe('done');
  });

  it('does not complete after a withdrawal', async () => {
    await account.call(deletionEndpoints.withdraw, { params: request });
    await sendTransfer(account, relative);
    await advanceClock(server, 300);
    expect(await getStage()).toBe('withdrawn');
  });
});

describe('a closed account', () => {
  let transfer;

  beforeEach(async () => {
    transfer = await sendTransfer(relative, account, FIRST_TRANSFER);
    await sendTransfer(account, relative);
    await approveRequest();
    await waitForJobs(server);
  });

  it("is anonymous on other users' receipts", async () => {
    expect(await relative.call(transferEndpoints.get, { params: transfer })).toMatchObject({
      counterpartyName: 'Closed account',
      recipientPhone: null,
      note: '',
    });
  });

  it("is redacted in other users' stored replies", async () => {
    expect(await sendTransfer(relative, account, FIRST_TRANSFER)).toEqual({
      ...transfer,
      note: '',
    });
  });

  it('frees its number for an account with no history', async () => {
    const { call } = await signIn(server, account);
    expect((await call(activityEndpoints.list)).items).toEqual([]);
  });

  it('takes no credit', async () => {
    const entries = [
      { account: 'wallet', ownerId: relative.id, amount: -1 },
      { account: 'wallet', ownerId: account.id, amount: 1 },
    ];
    const posting = runTransaction(server.context, (tx) =>
      postEntries(tx, { kind: 'transfer', refId: createId(), currency: 'YER', entries })
    );
    await expect(posting).rejects.toMatchObject({ code: 'account_closed' });
  });
});

it(
  'either refuses a transfer that races the closure or stays open for it',
  { repeats: 9 },
  async () => {
    await Promise.allSettled([approveRequest(), sendTransfer(relative, account)]);
    const [wallet] = await listWallets(server.context.db, account.id);
    expect([await getStage(), wallet.balance, await getBalance(relative)]).toBeOneOf([
      ['done', 0, 1000],
      ['approved', 100, 900],
    ]);
  }
);

it('names a closed shop in the language of the buyer’s activity', async () => {
  const trader = await createAccount(server, { roles: ['trader'] });
  const order = await placeOrder(relative, await createProduct(trader, { price: 500 }));
  await setOrderStatus(relative, order, 'cancelled');
  await operator.call(deletionQueue.approve, { params: await requestDeletion(trader) });

  const { items } = await relative.call(activityEndpoints.list);
  expect(items[0]).toMatchObject({ kind: 'purchase', counterparty: 'Closed account' });
});
