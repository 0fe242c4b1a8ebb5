import { activityEndpoints } from '@qamariya/contracts/activity';
import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  cancelRemittance,
  countOutcomes,
  createAccount,
  DAY_SECONDS,
  generateUnregisteredPhone,
  getBalance,
  getRemittance,
  listRemittanceNotices,
  readSms,
  receiveRemittance,
  runConcurrently,
  sendRemittance,
  setUpTestServer,
  sumRemittanceEntries,
} from '#test';

const server = setUpTestServer();
let sender;

beforeEach(async () => {
  sender = await createAccount(server, { balances: { YER: 100_000, USD: 10_000, SAR: 10_000 } });
});

describe('POST /remittances', () => {
  it('holds the amount and books the fee', async () => {
    const remittance = await sendRemittance(sender);
    expect(await sumRemittanceEntries(server, remittance)).toEqual({
      wallet: -50_250,
      remittances_payable: 50_000,
      fees: 250,
    });
  });

  it('starts as available, with a code that has no 0, O, 1 or I', async () => {
    expect(await sendRemittance(sender)).toMatchObject({
      status: 'available',
      trackingCode: expect.stringMatching(/^[2-9A-HJ-NP-Z]{10}$/),
    });
  });

  it.each([
    [20_100, 'YER', 101],
    [20_099, 'YER', 100],
    [1, 'YER', 100],
    [1000, 'USD', 25],
    [1000, 'SAR', 100],
  ])('charges for %i %s a fee of %i', async (amount, currency, fee) => {
    expect(await sendRemittance(sender, { amount, currency })).toMatchObject({ fee });
  });

  it.each([
    ['a balance that does not cover the fee', { amount: 100_000 }, 'insufficient_balance'],
    ['a total that the user did not agree to', { expectedTotal: 50_000 }, 'total_changed'],
    ['a country outside the own network', { country: 'SA' }, 'country_not_served'],
    ['the partner channel without a partner', { channel: 'partner' }, 'invalid_input'],
  ])('refuses %s', async (_description, fields, code) => {
    await expect(sendRemittance(sender, fields)).rejects.toMatchObject({ code });
  });

  it('refuses an unverified sender', async () => {
    const unverified = await createAccount(server, { verified: false, balances: { YER: 60_000 } });
    await expect(sendRemittance(unverified)).rejects.toMatchObject({
      code: 'verification_required',
    });
  });

  it('texts the receiver the code and the masked sender', async () => {
    const { receiverPhone, trackingCode } = await sendRemittance(sender);
    const [text] = await readSms(server, receiverPhone);
    expect(text).toContain(trackingCode);
    expect(text).toContain('Sal*** A***');
    expect(text).not.toContain('Salem');
  });

  it('sends no direction marks in an SMS', async () => {
    const { receiverPhone } = await sendRemittance(sender);
    const [text] = await readSms(server, receiverPhone);
    expect(text).not.toMatch(/\p{Cf}/u);
  });

  it('replays the first reply for a repeated key', async () => {
    const fields = { receiverPhone: generateUnregisteredPhone(), amount: 1000 };
    const [first, second] = await Promise.all(
      runConcurrently(2, () => sendRemittance(sender, fields, { idempotencyKey: 'key' }))
    );
    expect(second).toEqual(first);
    expect(await getBalance(sender)).toBe(98_900);
  });

  it('keeps the receiver out of the stored reply', async () => {
    await sendRemittance(sender, {}, { idempotencyKey: 'key' });
    const { reply } = await sender.call(ledgerEndpoints.getPayment, { params: { key: 'key' } });
    expect(reply).toMatchObject({ receiverName: '', receiverPhone: null });
  });

  it('lists a repeated receiver once, as last entered', async () => {
    const receiverPhone = generateUnregisteredPhone();
    await sendRemittance(sender, { receiverPhone, amount: 1000 });
    await sendRemittance(sender, { receiverPhone, amount: 1000, receiverName: 'Fatima Ali' });
    const { items } = await sender.call(remittanceEndpoints.listRecentReceivers);
    expect(items).toMatchObject([{ receiverPhone, receiverName: 'Fatima Ali' }]);
  });

  it.each(['pending', 'cancelled'])('is found in activity by the status %s', async (status) => {
    await cancelRemittance(sender, await sendRemittance(sender));
    await sendRemittance(sender);
    const { items } = await sender.call(activityEndpoints.list, { query: { status } });
    expect(items).toMatchObject([{ status }]);
  });

  it('appears in activity with its fee', async () => {
    await sendRemittance(sender);
    const { items } = await sender.call(activityEndpoints.list, { query: { type: 'remittance' } });
    expect(items).toMatchObject([
      { amount: -50_250, status: 'pending', counterparty: 'Fatima Ali Hassan' },
    ]);
  });
});

describe('POST /remittances/:id/cancel', () => {
  it('refunds the amount and the fee', async () => {
    const remittance = await sendRemittance(sender);
    expect(await cancelRemittance(sender, remittance)).toMatchObject({
      status: 'cancelled',
      actions: [],
    });
    expect(await sumRemittanceEntries(server, remittance)).toEqual({});
  });

  it('refunds once when calls race', async () => {
    const remittance = await sendRemittance(sender);
    const outcomes = await countOutcomes(
      runConcurrently(10, () => cancelRemittance(sender, remittance))
    );
    expect(outcomes).toEqual({ ok: 1, remittance_cancelled: 9 });
    expect(await getBalance(sender)).toBe(100_000);
  });

  it('tells the receiver', async () => {
    const remittance = await sendRemittance(sender);
    await cancelRemittance(sender, remittance);
    expect(await readSms(server, remittance.receiverPhone)).toContainEqual(
      expect.stringContaining('أُعيدت')
    );
  });

  it('refuses a paid remittance', async () => {
    const remittance = await sendRemittance(sender);
    await receiveRemittance(await createAccount(server), remittance);
    await expect(cancelRemittance(sender, remittance)).rejects.toMatchObject({
      code: 'already_paid',
    });
  });

  it('refuses the receiver', async () => {
    const receiver = await createAccount(server);
    const remittance = await sendRemittance(sender, { receiverPhone: receiver.phone });
    await expect(cancelRemittance(receiver, remittance)).rejects.toMatchObject({ status: 404 });
  });
});

describe('an unclaimed remittance', () => {
  it('causes no reminder before 7 days', async () => {
    await sendRemittance(sender);
    await advanceClock(server, 7 * DAY_SECONDS - 600);
    expect(await listRemittanceNotices(server, sender)).toEqual([]);
  });

  it('reminds both sides once', async () => {
    const { receiverPhone } = await sendRemittance(sender);
    await advanceClock(server, 7 * DAY_SECONDS);
    await advanceClock(server, 7 * DAY_SECONDS);
    expect(await listRemittanceNotices(server, sender)).toEqual([
      expect.stringContaining('not been collected'),
    ]);
    expect(await readSms(server, receiverPhone)).toEqual([
      expect.stringContaining('بانتظارك'),
      expect.any(String),
    ]);
  });

  it('refunds itself after 30 days', async () => {
    const remittance = await sendRemittance(sender);
    await advanceClock(server, 30 * DAY_SECONDS);
    expect(await getRemittance(sender, remittance)).toMatchObject({
      status: 'cancelled',
      refundedBy: 'system',
    });
    expect(await getBalance(sender)).toBe(100_000);
  });
});
