import { cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import { deletionEndpoints, deletionQueue } from '@qamariya/contracts/privacy';
import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import {
  advanceClock,
  cancelRemittance,
  countOutcomes,
  createAccount,
  getBalance,
  getManualPartner,
  getOperator,
  getRemittance,
  openCounter,
  receiveRemittance,
  sendRemittance,
  setUpTestServer,
  sumRemittanceEntries,
} from '#test';

import { personalData } from './personal-data';

const server = setUpTestServer();
let teller;
let sender;
let remittance;

beforeEach(async () => {
  teller = await openCounter(server);
  sender = await createAccount(server, { fullName: 'Huda Omar', balances: { YER: 1_000_000 } });
  remittance = await sendRemittance(sender);
});

function findVoucher(code) {
  return teller.call(cashDeskEndpoints.findVoucher, { body: { code } });
}

describe('finding a remittance', () => {
  it('names the receiver for a code typed in lower case with a hyphen', async () => {
    const typedCode = remittance.trackingCode.toLowerCase().replace(/^.{5}/, '$&-');
    expect(await findVoucher(typedCode)).toMatchObject({
      type: 'pickup',
      payeeName: 'Fatima Ali Hassan',
      amount: 50_000,
    });
  });

  it('refuses an unknown code', async () => {
    await expect(findVoucher('AAAAABBBBB')).rejects.toMatchObject({ message: 'Code not found' });
  });
});

describe('paying a receiver who has no account', () => {
  it('marks the remittance as paid', async () => {
    await teller.payVoucher(remittance.trackingCode);
    expect(await getRemittance(sender, remittance)).toMatchObject({ status: 'paid' });
  });

  it('takes the amount from the till', async () => {
    await teller.payVoucher(remittance.trackingCode);
    expect(await sumRemittanceEntries(server, remittance)).toEqual({
      wallet: -50_250,
      fees: 250,
      till: 50_000,
    });
  });

  it('gives a receipt with the receiver’s name and ID', async () => {
    const { id } = await teller.payVoucher(remittance.trackingCode);
    expect(await teller.call(cashDeskEndpoints.getReceipt, { params: { id } })).toMatchObject({
      customerName: 'Fatima Ali Hassan',
      payeeId: { type: 'national_id', number: '01010123456' },
    });
  });

  it('requires an ID number', async () => {
    await expect(
      teller.payVoucher(remittance.trackingCode, { idNumber: ' ' })
    ).rejects.toMatchObject({
      details: { fields: { idNumber: expect.any(String) } },
    });
  });
});

describe('an account that is opened on the number after a pickup', () => {
  let pickup;

  beforeEach(async () => {
    pickup = await teller.payVoucher(remittance.trackingCode);
    await advanceClock(server, 1);
  });

  function registerNumber(fullName) {
    return createAccount(server, { phone: remittance.receiverPhone, fullName });
  }

  async function closeAccount({ call, pinDigest }) {
    const params = await call(deletionEndpoints.create, { body: { pinDigest } });
    await teller.call(deletionQueue.approve, { params });
  }

  it.each(['Fatima Ali Hassan', 'Fatima Hassan', 'Fatima Ali Hassan Saleh'])(
    'exports the pickup when it is named %s',
    async (fullName) => {
      const receiver = await registerNumber(fullName);
      expect(await personalData.exportData(server.context.db, receiver)).toMatchObject([
        { id: pickup.id },
      ]);
    }
  );

  it('does not export the pickup of another person', async () => {
    const nextHolder = await registerNumber('Nabil Qasim Ali');
    expect(await personalData.exportData(server.context.db, nextHolder)).toEqual([]);
  });

  it('erases its own name and ID on closure', async () => {
    await closeAccount(await registerNumber('Fatima Ali Hassan'));
    expect(await teller.call(cashDeskEndpoints.getReceipt, { params: pickup })).toMatchObject({
      customerName: 'Closed account',
      payeeId: null,
    });
  });

  it('keeps the name and ID of another person on closure', async () => {
    await closeAccount(await registerNumber('Nabil Qasim Ali'));
    expect(await teller.call(cashDeskEndpoints.getReceipt, { params: pickup })).toMatchObject({
      customerName: 'Fatima Ali Hassan',
      payeeId: { number: '01010123456' },
    });
  });
});

describe('a payout is refused', () => {
  it('after a cancellation', async () => {
    await cancelRemittance(sender, remittance);
    await expect(teller.payVoucher(remittance.trackingCode)).rejects.toMatchObject({
      code: 'remittance_cancelled',
    });
  });

  it('for a remittance that a partner pays out', async () => {
    const { id: partnerId } = await getManualPartner(sender);
    const { trackingCode } = await sendRemittance(sender, { partnerId });
    await expect(teller.payVoucher(trackingCode)).rejects.toMatchObject({
      code: 'paid_out_by_partner',
    });
  });

  it('when the teller is the receiver', async () => {
    const { trackingCode } = await sendRemittance(sender, { receiverPhone: teller.phone });
    await expect(teller.payVoucher(trackingCode)).rejects.toMatchObject({ code: 'own_case' });
  });
});

describe('races', () => {
  it('lets one of two tellers pay', async () => {
    const otherTeller = await openCounter(server, await getOperator(server, 'secondOperator'));
    const payouts = [teller, otherTeller].map(({ payVoucher }) =>
      payVoucher(remittance.trackingCode)
    );
    expect(await countOutcomes(payouts)).toEqual({ ok: 1, already_paid: 1 });
  });

  it('lets exactly one of payout, wallet credit and cancellation win', async () => {
    const receiver = await createAccount(server, { phone: remittance.receiverPhone });
    const outcomes = await raceForRemittance([
      () => teller.payVoucher(remittance.trackingCode),
      () => receiveRemittance(receiver, remittance),
      () => cancelRemittance(sender, remittance),
    ]);
    expect(outcomes).toEqual({ ok: 1, already_paid: 2 });
    expect([await getBalance(sender), await getBalance(receiver)]).toEqual([949_750, 0]);
  });

  it('pays no cash when a cancellation gets the lock first', async () => {
    const outcomes = await raceForRemittance([
      () => cancelRemittance(sender, remittance),
      () => teller.payVoucher(remittance.trackingCode),
    ]);
    expect(outcomes).toEqual({ ok: 1, remittance_cancelled: 1 });
    expect(await sumRemittanceEntries(server, remittance)).toEqual({});
  });
});

async function countBlockedQueries() {
  const { rowCount } = await server.context.db.$client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
  );
  return rowCount;
}

/** Holds the remittance's row lock until every call waits for it, in the order given. */
async function raceForRemittance(startCalls) {
  const calls = [];
  let outcomes;
  await runTransaction(server.context, async (tx) => {
    await tx.execute(`select from remittances where id = '${remittance.id}' for no key update`);
    for (const startCall of startCalls) {
      calls.push(startCall());
      await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(calls.length);
    }
    // A call can be refused before the reply to COMMIT arrives, so its handler is attached here.
    outcomes = countOutcomes(calls);
  });
  return outcomes;
}
