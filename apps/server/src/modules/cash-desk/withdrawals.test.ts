import { cashDeskEndpoints, cashEndpoints } from '@qamariya/contracts/cash-desk';
import { DAY_MS } from '@qamariya/contracts/time';
import { beforeEach, describe, expect, it } from 'vitest';

import { setWalletsFrozen } from '#modules/ledger';
import { createId, runTransaction } from '#platform';
import {
  advanceClock,
  computePinDigest,
  countOutcomes,
  createAccount,
  createWithdrawal,
  DAY_SECONDS,
  getBalance,
  openCounter,
  runConcurrently,
  setUpTestServer,
} from '#test';

import { personalData } from './personal-data';

const server = setUpTestServer();
let teller;
let customer;
let params;
let code;

beforeEach(async () => {
  teller = await openCounter(server);
  customer = await createAccount(server, {
    fullName: 'Huda Omar',
    verified: false,
    balances: { YER: 10_000 },
  });
  const withdrawal = await createWithdrawal(customer, 4000);
  params = { id: withdrawal.id };
  code = withdrawal.voucher.code;
});

function cancelWithdrawal() {
  return customer.call(cashEndpoints.cancelWithdrawal, { params });
}

describe('creating a voucher', () => {
  it('holds the amount', async () => {
    expect(await getBalance(customer)).toBe(6000);
  });

  it('requires the PIN', async () => {
    await expect(
      createWithdrawal(customer, 100, { pinDigest: computePinDigest('0000') })
    ).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  it('refuses an amount above the balance', async () => {
    await expect(createWithdrawal(customer, 6001)).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
  });

  it('refuses an eleventh open voucher', async () => {
    const outcomes = await countOutcomes(runConcurrently(10, () => createWithdrawal(customer, 1)));
    expect(outcomes).toEqual({ ok: 9, too_many_vouchers: 1 });
  });
});

describe('paying a voucher', () => {
  it('finds a code typed in grouped Arabic digits', async () => {
    const typedCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replace(/.{4}/g, '$& ');
    const voucher = await teller.call(cashDeskEndpoints.findVoucher, { body: { code: typedCode } });
    expect(voucher).toMatchObject({ type: 'withdrawal', payeeName: 'Huda Omar', amount: 4000 });
  });

  it('records the ID in Western digits', async () => {
    await teller.payVoucher(code, { idType: 'passport', idNumber: 'a ٠٩٨٧-٦٥٤' });
    const { payeeId } = await teller.call(cashDeskEndpoints.getReceipt, { params });
    expect(payeeId).toEqual({ type: 'passport', number: 'A0987654' });
  });

  it('refuses a second payout', async () => {
    await teller.payVoucher(code);
    await expect(teller.payVoucher(code)).rejects.toMatchObject({ message: 'Already paid' });
  });

  it('replays a payout that is retried with its key', async () => {
    const options = { idempotencyKey: createId() };
    const payout = await teller.payVoucher(code, {}, options);
    expect(await teller.payVoucher(code, {}, options)).toEqual(payout);
  });

  it('refuses a voucher of a wallet that was frozen since', async () => {
    await runTransaction(server.context, (tx) =>
      setWalletsFrozen(tx, { userId: customer.id, frozen: true })
    );
    await expect(teller.payVoucher(code)).rejects.toMatchObject({ code: 'customer_frozen' });
  });

  it('refuses the teller’s own voucher', async () => {
    const operator = await createAccount(server, { roles: ['operator'], balances: { YER: 100 } });
    const { voucher } = await createWithdrawal(operator, 100);
    const ownCounter = await openCounter(server, operator);
    await expect(ownCounter.payVoucher(voucher.code)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('refuses an expired voucher that the sweep has not reached', async () => {
    server.clock.advance(DAY_MS);
    await expect(teller.payVoucher(code)).rejects.toMatchObject({ code: 'voucher_expired' });
  });

  it('either pays or refunds when it races a cancellation', async () => {
    const [payout, cancellation] = await Promise.allSettled([
      teller.payVoucher(code),
      cancelWithdrawal(),
    ]);
    expect([payout.status, cancellation.status, await getBalance(customer)]).toBeOneOf([
      ['fulfilled', 'rejected', 6000],
      ['rejected', 'fulfilled', 10_000],
    ]);
  });
});

describe('returning the amount', () => {
  it('happens once for repeated cancellations', async () => {
    await Promise.all(runConcurrently(5, cancelWithdrawal));
    expect(await getBalance(customer)).toBe(10_000);
  });

  it('happens at expiry', async () => {
    await advanceClock(server, DAY_SECONDS);
    expect(await getBalance(customer)).toBe(10_000);
  });

  it('does not happen before expiry', async () => {
    await advanceClock(server, 86_000);
    expect(await getBalance(customer)).toBe(6000);
  });

  it('is refused after the payout', async () => {
    await teller.payVoucher(code);
    await expect(cancelWithdrawal()).rejects.toMatchObject({ code: 'invalid_transition' });
  });
});

describe('personal data', () => {
  it('blocks closure while a voucher is open', async () => {
    const blockers = await runTransaction(server.context, (tx) =>
      personalData.listClosureBlockers(tx, customer)
    );
    expect(blockers).toMatchObject([{ code: 'pending_withdrawal', path: `/cash/${params.id}` }]);
  });

  it('erases the recorded ID', async () => {
    await teller.payVoucher(code);
    await runTransaction(server.context, (tx) => personalData.eraseData(tx, customer));
    expect((await teller.call(cashDeskEndpoints.getReceipt, { params })).payeeId).toBeNull();
  });
});
