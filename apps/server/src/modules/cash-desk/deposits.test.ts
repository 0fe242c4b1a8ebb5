import { activityEndpoints } from '@qamariya/contracts/activity';
import {
  cashApprovalsQueue,
  cashDeskEndpoints,
  cashEndpoints,
} from '@qamariya/contracts/cash-desk';
import { MAX_AMOUNT } from '@qamariya/contracts/money';
import { beforeEach, describe, expect, it } from 'vitest';

import { setWalletsFrozen } from '#modules/ledger';
import { createId, runTransaction } from '#platform';
import {
  advanceClock,
  countOutcomes,
  createAccount,
  createWithdrawal,
  DAY_SECONDS,
  getBalance,
  getOperator,
  openCounter,
  runConcurrently,
  setUpTestServer,
} from '#test';

const THRESHOLD = 1_000_000;
const server = setUpTestServer();
let teller;
let approver;
let customer;

beforeEach(async () => {
  teller = await openCounter(server);
  approver = await getOperator(server, 'secondOperator');
  customer = await createAccount(server, { fullName: 'Huda Omar', verified: false });
});

function approveCase({ id }, operator = approver) {
  return operator.call(cashApprovalsQueue.approve, { params: { id } });
}

function rejectCase({ id }) {
  return approver.call(cashApprovalsQueue.reject, { params: { id }, body: { reason: 'Short' } });
}

describe('a deposit', () => {
  it('credits an amount at the threshold at once', async () => {
    await teller.depositCash(customer, { amount: THRESHOLD });
    expect(await getBalance(customer)).toBe(THRESHOLD);
  });

  it('credits once for repeated requests with one key', async () => {
    const options = { idempotencyKey: createId() };
    await Promise.all(
      runConcurrently(10, () => teller.depositCash(customer, { amount: 500 }, options))
    );
    expect(await getBalance(customer)).toBe(500);
  });

  it('gives the customer a receipt that names the branch', async () => {
    const { id } = await teller.depositCash(customer, { amount: 500 });
    expect(await customer.call(cashEndpoints.getReceipt, { params: { id } })).toMatchObject({
      status: 'completed',
      branchName: 'Al Zubairi branch',
    });
  });

  it('hides the receipt from another customer', async () => {
    const { id } = await teller.depositCash(customer, { amount: 500 });
    await expect(approver.call(cashEndpoints.getReceipt, { params: { id } })).rejects.toMatchObject(
      {
        status: 404,
      }
    );
  });

  it('is refused for the teller’s own wallet', async () => {
    await expect(teller.depositCash(teller, { amount: 500 })).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it('is refused for a frozen wallet', async () => {
    await runTransaction(server.context, (tx) =>
      setWalletsFrozen(tx, { userId: customer.id, frozen: true })
    );
    await expect(teller.depositCash(customer, { amount: 500 })).rejects.toMatchObject({
      code: 'customer_frozen',
    });
  });

  it('is refused for an unknown branch', async () => {
    await expect(
      teller.depositCash(customer, { amount: 500, branchId: createId() })
    ).rejects.toMatchObject({ code: 'branch_unavailable' });
  });

  it('is paged newest first among the branch’s operations', async () => {
    for (const amount of [1, 2, 3]) await teller.depositCash(customer, { amount, currency: 'SAR' });
    const query = { branchId: teller.branchId, currency: 'SAR', limit: 2 };
    const firstPage = await teller.call(cashDeskEndpoints.listOperations, { query });
    const lastPage = await teller.call(cashDeskEndpoints.listOperations, {
      query: { ...query, cursor: firstPage.nextCursor },
    });
    expect([...firstPage.items, ...lastPage.items]).toMatchObject(
      [3, 2, 1].map((amount) => ({ amount, customerName: 'Huda Omar' }))
    );
  });
});

describe('a deposit above the threshold', () => {
  let deposit;
  beforeEach(async () => {
    deposit = await teller.depositCash(customer, { amount: THRESHOLD + 1 });
  });

  it('credits nothing before approval', async () => {
    expect([deposit.status, await getBalance(customer)]).toEqual(['pending', 0]);
  });

  it('is listed in the approvals queue', async () => {
    const { items } = await approver.call(cashApprovalsQueue.list, {
      query: { q: customer.phone },
    });
    expect(items).toMatchObject([{ title: 'Huda Omar', subtitle: 'Cash deposit: 1,000,001 YER' }]);
  });

  it('credits once under concurrent approvals', async () => {
    const outcomes = await countOutcomes(runConcurrently(5, () => approveCase(deposit)));
    expect(outcomes).toEqual({ ok: 1, already_decided: 4 });
    expect(await getBalance(customer)).toBe(THRESHOLD + 1);
  });

  it('cannot be approved once the wallet is frozen', async () => {
    await runTransaction(server.context, (tx) =>
      setWalletsFrozen(tx, { userId: customer.id, frozen: true })
    );
    await expect(approveCase(deposit)).rejects.toMatchObject({ code: 'customer_frozen' });
  });

  it('cannot be approved by its teller', async () => {
    await expect(approveCase(deposit, teller)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('cannot be approved by the wallet’s owner', async () => {
    const ownDeposit = await teller.depositCash(approver, { amount: THRESHOLD + 1 });
    await expect(approveCase(ownDeposit)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('shows the reason of a rejection to the customer', async () => {
    await rejectCase(deposit);
    const receipt = await customer.call(cashEndpoints.getReceipt, { params: { id: deposit.id } });
    expect(receipt).toMatchObject({ status: 'rejected', reason: 'Short' });
  });

  it('is recognized in a foreign currency by its YER value', async () => {
    const { status } = await teller.depositCash(customer, { amount: 200_000, currency: 'USD' });
    expect(status).toBe('pending');
  });
});

describe('a reversal', () => {
  let deposit;
  let reversal;

  function requestReversal() {
    return teller.call(cashDeskEndpoints.requestReversal, {
      params: { id: deposit.id },
      body: { reason: 'Wrong customer' },
    });
  }

  beforeEach(async () => {
    deposit = await teller.depositCash(customer, { amount: 5000 });
    reversal = await requestReversal();
  });

  it('debits nothing before approval', async () => {
    expect(await getBalance(customer)).toBe(5000);
  });

  it('debits the wallet once approved', async () => {
    await approveCase(reversal);
    expect(await getBalance(customer)).toBe(0);
  });

  it('appears in the customer’s activity only after approval', async () => {
    const listKinds = async () =>
      (await customer.call(activityEndpoints.list)).items.map(({ kind }) => kind);
    expect(await listKinds()).toEqual(['deposit']);
    await approveCase(reversal);
    expect(await listKinds()).toEqual(['deposit_reversal', 'deposit']);
  });

  it('cannot be approved by the operator who requested it', async () => {
    await expect(approveCase(reversal, teller)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('cannot be requested twice', async () => {
    await expect(requestReversal()).rejects.toMatchObject({ code: 'reversal_pending' });
  });

  it('cannot be requested for a reversed deposit', async () => {
    await approveCase(reversal);
    await expect(requestReversal()).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  it('can be requested again after a rejection', async () => {
    await rejectCase(reversal);
    expect(await requestReversal()).toMatchObject({ status: 'pending' });
  });

  it('is refused when the money has left the wallet', async () => {
    await createWithdrawal(customer, 1);
    await expect(approveCase(reversal)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });
});

it('funds a development account with the maximum while rates are stale', async () => {
  await advanceClock(server, 3 * DAY_SECONDS);
  const account = await createAccount(server, { balances: { USD: MAX_AMOUNT } });
  expect(await getBalance(account, 'USD')).toBe(MAX_AMOUNT);
});
