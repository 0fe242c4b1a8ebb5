import {
  billEndpoints,
  MAX_SAVED_NUMBERS,
  savedNumberEndpoints,
} from '@qamariya/contracts/billing';
import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import { countOutcomes, createAccount, payBill, runConcurrently, setUpTestServer } from '#test';

import { personalData } from './personal-data';

const server = setUpTestServer();
let owner;
let relative;

beforeEach(async () => {
  owner = await createAccount(server, { balances: { YER: 10_000 } });
  relative = await createAccount(server);
  server.biller.outcome = 'success';
});

function saveNumber(accountNo, label = 'Mother') {
  return owner.call(savedNumberEndpoints.save, { body: { provider: 'you', accountNo, label } });
}

async function listNumbers() {
  return (await owner.call(savedNumberEndpoints.list)).items;
}

describe('saved numbers', () => {
  it('renames a number that is saved again in another form', async () => {
    await saveNumber('731234567');
    await saveNumber('+967 731 234 567', 'Father');
    expect(await listNumbers()).toMatchObject([{ accountNo: '731234567', label: 'Father' }]);
  });

  it('removes a number', async () => {
    const { id } = await saveNumber('731234567');
    await owner.call(savedNumberEndpoints.remove, { params: { id } });
    expect(await listNumbers()).toEqual([]);
  });

  it("does not remove another user's number", async () => {
    const { id } = await saveNumber('731234567');
    await expect(
      relative.call(savedNumberEndpoints.remove, { params: { id } })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('limits how many are saved', async () => {
    const calls = runConcurrently(MAX_SAVED_NUMBERS + 2, (index) =>
      saveNumber(String(731_000_000 + index))
    );
    expect(await countOutcomes(calls)).toEqual({
      ok: MAX_SAVED_NUMBERS,
      too_many_saved_numbers: 2,
    });
  });
});

describe('personal data', () => {
  const eraseUser = (user) =>
    runTransaction(server.context, (tx) => personalData.eraseData(tx, user));

  it("erases a user's phone from others' saved numbers", async () => {
    await saveNumber(relative.phone);
    await eraseUser(relative);
    expect(await listNumbers()).toEqual([]);
  });

  it("erases a user's phone from others' payments", async () => {
    const { id } = await payBill(owner, { provider: 'you', accountNo: relative.phone });
    await eraseUser(relative);
    expect(await owner.call(billEndpoints.getBillPayment, { params: { id } })).toMatchObject({
      accountNo: '',
      amount: 1000,
    });
  });

  it('blocks closure while a payment is pending', async () => {
    server.biller.outcome = 'pending';
    const { id } = await payBill(owner);
    const blockers = await runTransaction(server.context, (tx) =>
      personalData.listClosureBlockers(tx, owner)
    );
    expect(blockers).toMatchObject([{ path: `/bills/${id}` }]);
  });
});
