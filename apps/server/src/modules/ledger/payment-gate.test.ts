import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { transferEndpoints } from '@qamariya/contracts/transfers';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  advanceClock,
  computePinDigest,
  countOutcomes,
  createAccount,
  getBalance,
  runConcurrently,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
const wrongPin = { pinDigest: computePinDigest('0000') };
let payer;
let payee;

beforeEach(async () => {
  payer = await createAccount(server, { balances: { YER: 9000 } });
  payee = await createAccount(server, { balances: { YER: 9000 } });
});

function sendPayment({ from = payer, to = payee, idempotencyKey, ...overrides } = {}) {
  const body = {
    phone: to.phone,
    amount: 1000,
    currency: 'YER',
    pinDigest: from.pinDigest,
    ...overrides,
  };
  return from.call(transferEndpoints.create, { body, idempotencyKey });
}

function sendWrongPins(count) {
  return countOutcomes(runConcurrently(count, () => sendPayment(wrongPin)));
}

describe('concurrency', () => {
  it('lets nine of 100 racing debits succeed when funds cover nine', async () => {
    expect(await countOutcomes(runConcurrently(100, () => sendPayment()))).toEqual({
      ok: 9,
      insufficient_balance: 91,
    });
    expect(await getBalance(payer)).toBe(0);
  });

  it('does not deadlock when two accounts pay each other', async () => {
    const logWarning = vi.spyOn(server.context.logger, 'warn');
    const payments = runConcurrently(200, (index) =>
      sendPayment(index % 2 ? { amount: 1 } : { from: payee, to: payer, amount: 1 })
    );
    expect(await countOutcomes(payments)).toEqual({ ok: 200 });
    expect(logWarning).not.toHaveBeenCalled();
  });
});

describe('idempotency', () => {
  const idempotencyKey = 'key-1';
  const params = { key: idempotencyKey };

  it('debits once for 100 concurrent requests with one key', async () => {
    const replies = await Promise.all(
      runConcurrently(100, () => sendPayment({ idempotencyKey, amount: 9000 }))
    );
    expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
    expect(await getBalance(payee)).toBe(18_000);
  });

  it('refuses the same key with another body', async () => {
    await sendPayment({ idempotencyKey });
    await expect(sendPayment({ idempotencyKey, amount: 2 })).rejects.toMatchObject({
      code: 'idempotency_conflict',
    });
  });

  it('leaves the key unused after a refusal', async () => {
    await expect(sendPayment({ idempotencyKey, amount: 9001 })).rejects.toThrow(
      'Insufficient balance'
    );
    await expect(sendPayment({ idempotencyKey })).resolves.toMatchObject({ amount: 1000 });
  });

  it('requires a key', async () => {
    await expect(sendPayment({ idempotencyKey: '' })).rejects.toMatchObject({
      code: 'idempotency_key_required',
    });
  });

  it('returns the stored reply by key', async () => {
    const reply = await sendPayment({ idempotencyKey });
    expect(await payer.call(ledgerEndpoints.getPayment, { params })).toEqual({
      status: 'completed',
      reply,
    });
  });

  it('scopes a key to its user', async () => {
    await sendPayment({ idempotencyKey });
    expect(await payee.call(ledgerEndpoints.getPayment, { params })).toMatchObject({
      status: 'unknown',
    });
  });

  it('refuses a late request after its key is voided', async () => {
    await payer.call(ledgerEndpoints.voidPayment, { params });
    await expect(sendPayment({ idempotencyKey })).rejects.toMatchObject({ code: 'payment_voided' });
  });

  it('does not void a completed payment', async () => {
    await sendPayment({ idempotencyKey });
    expect(await payer.call(ledgerEndpoints.voidPayment, { params })).toMatchObject({
      status: 'completed',
    });
  });
});

describe('wrong PINs', () => {
  it('evaluates five of 200 concurrent attempts', async () => {
    expect(await sendWrongPins(200)).toEqual({ wrong_pin: 4, pin_locked: 196 });
    const { rows } = await server.context.db.$client.query(
      'select failed_pin_count from users where id = $1',
      [payer.id]
    );
    expect(rows).toEqual([{ failed_pin_count: 5 }]);
  });

  it('refuses the correct PIN during the lock', async () => {
    await sendWrongPins(5);
    await advanceClock(server, 29 * 60);
    await expect(sendPayment()).rejects.toMatchObject({ code: 'pin_locked' });
  });

  it('unlocks after 30 minutes', async () => {
    await sendWrongPins(5);
    await advanceClock(server, 30 * 60);
    await expect(sendPayment()).resolves.toMatchObject({ amount: 1000 });
  });

  it('resets the counter on a correct PIN even when the payment is refused', async () => {
    await sendWrongPins(4);
    await expect(sendPayment({ amount: 9001 })).rejects.toThrow('Insufficient balance');
    await expect(sendPayment(wrongPin)).rejects.toMatchObject({ details: { attemptsLeft: 4 } });
  });

  it('requires a reset after 50 in a row', async () => {
    for (let lockCount = 0; lockCount < 10; lockCount += 1) {
      await sendWrongPins(5);
      server.clock.advance(30 * 60_000);
    }
    await expect(sendPayment()).rejects.toMatchObject({ code: 'pin_reset_required' });
  });
});
