import { transferEndpoints } from '@qamariya/contracts/transfers';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  advanceClock,
  countOutcomes,
  createAccount,
  listLedgerErrors,
  runConcurrently,
  setUpTestServer,
} from '#test';

import { acceptQuote, buyBundle, payBill, requestQuote } from '../harness/billing';
import { createWithdrawal, openCounter } from '../harness/cash-desk';
import { cancelRemittance, receiveRemittance, sendRemittance } from '../harness/remittances';

const ACCOUNT_COUNT = 3;

const server = setUpTestServer();

const OPERATIONS = {
  transfer: (payer, payee, amount) =>
    payer.call(transferEndpoints.create, {
      body: { phone: payee.phone, amount, currency: 'YER', pinDigest: payer.pinDigest },
    }),
  send: (payer, payee, amount) => sendRemittance(payer, { amount, receiverPhone: payee.phone }),
  receive: async (payer, payee, amount) =>
    receiveRemittance(payee, await OPERATIONS.send(payer, payee, amount)),
  cancel: async (payer, payee, amount) =>
    cancelRemittance(payer, await OPERATIONS.send(payer, payee, amount)),
  bill: (payer, _payee, amount) => payBill(payer, { amount }),
  bundle: (payer) => buyBundle(payer),
  exchange: async (payer, _payee, amount) =>
    acceptQuote(payer, await requestQuote(payer, amount, 'YER', 'USD')),
  deposit: async (payer, _payee, amount) =>
    (await openCounter(server)).depositCash(payer, { amount: amount * 3 }),
  withdraw: (payer, _payee, amount) => createWithdrawal(payer, amount),
};

const batchArbitrary = fc.record({
  billerOutcome: fc.constantFrom('success', 'failed', 'pending'),
  operations: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(OPERATIONS)),
      payerIndex: fc.nat(ACCOUNT_COUNT - 1),
      payeeIndex: fc.nat(ACCOUNT_COUNT - 1),
      amount: fc.integer({ min: 1, max: 40_000 }),
    }),
    { minLength: 5, maxLength: 15 }
  ),
});

it('keeps postings balanced and balances equal to their entries under random operations', async () => {
  const accounts = await Promise.all(
    runConcurrently(ACCOUNT_COUNT, () => createAccount(server, { balances: { YER: 100_000 } }))
  );
  const calls = [];

  for (const { billerOutcome, operations } of fc.sample(batchArbitrary, { seed: 1, numRuns: 25 })) {
    server.biller.outcome = billerOutcome;
    calls.push(
      ...operations.map(({ name, payerIndex, payeeIndex, amount }) =>
        OPERATIONS[name](accounts[payerIndex], accounts[payeeIndex], amount)
      )
    );
    await Promise.allSettled(calls);
    await advanceClock(server, 400);
    expect(await listLedgerErrors(server)).toEqual([]);
  }

  const outcomes = await countOutcomes(calls);
  expect(outcomes.ok).toBeGreaterThan(calls.length / 3);
  expect(outcomes).not.toHaveProperty('internal_error');
});
