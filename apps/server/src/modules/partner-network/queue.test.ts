import { partnerRemittanceQueue } from '@qamariya/contracts/partner-network';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  cancelRemittance,
  countOutcomes,
  createAccount,
  DAY_SECONDS,
  getBalance,
  getManualPartner,
  getOperator,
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
let operator;
let sender;
let partnerId;
let remittance;

beforeEach(async () => {
  operator = await getOperator(server);
  sender = await createAccount(server, { balances: { YER: 200_000 } });
  partnerId = (await getManualPartner(sender)).id;
  remittance = await sendRemittance(sender, { partnerId });
});

function approveCase({ id }, body = {}) {
  return operator.call(partnerRemittanceQueue.approve, { params: { id }, body });
}

function rejectCase({ id }) {
  return operator.call(partnerRemittanceQueue.reject, {
    params: { id },
    body: { reason: 'Branch closed' },
  });
}

async function advanceSteps(stepCount) {
  const statuses = [];
  for (let step = 0; step < stepCount; step += 1) {
    await approveCase(remittance);
    statuses.push((await getRemittance(sender, remittance)).status);
  }
  return statuses;
}

describe('sending through a partner', () => {
  it('starts as created, at the fee of the partner', () => {
    expect(remittance).toMatchObject({ status: 'created', fee: 750 });
  });

  it('refuses a country that the partner does not serve', async () => {
    await expect(sendRemittance(sender, { partnerId, country: 'JP' })).rejects.toMatchObject({
      code: 'country_not_served',
    });
  });

  it('cannot be collected into a wallet', async () => {
    await advanceSteps(2);
    await expect(receiveRemittance(sender, remittance)).rejects.toMatchObject({
      code: 'paid_out_by_partner',
    });
  });

  it('does not expire', async () => {
    await advanceSteps(2);
    await advanceClock(server, 31 * DAY_SECONDS);
    expect(await getRemittance(sender, remittance)).toMatchObject({ status: 'available' });
  });
});

describe('approving', () => {
  it('moves it one step at a time', async () => {
    expect(await advanceSteps(3)).toEqual(['sent', 'available', 'paid']);
  });

  it('texts the receiver once it is available', async () => {
    await advanceSteps(2);
    expect(await readSms(server, remittance.receiverPhone)).toEqual([
      expect.stringContaining(remittance.trackingCode),
    ]);
  });

  it('credits the partner once it is paid', async () => {
    await advanceSteps(3);
    expect(await sumRemittanceEntries(server, remittance)).toEqual({
      wallet: -50_750,
      partner: 50_000,
      fees: 750,
    });
  });

  it('applies one of two approvals of the same step', async () => {
    const approvals = runConcurrently(2, () => approveCase(remittance, { version: 'created' }));
    expect(await countOutcomes(approvals)).toEqual({ ok: 1, invalid_transition: 1 });
  });

  it('refuses the operator who receives it', async () => {
    const ownCase = await sendRemittance(sender, { partnerId, receiverPhone: operator.phone });
    await expect(approveCase(ownCase)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('does not reach an own-network remittance', async () => {
    await expect(approveCase(await sendRemittance(sender))).rejects.toMatchObject({ status: 404 });
  });
});

describe('rejecting', () => {
  it('fails it and refunds the amount and the fee', async () => {
    await rejectCase(remittance);
    expect(await getRemittance(sender, remittance)).toMatchObject({ status: 'failed' });
    expect(await getBalance(sender)).toBe(200_000);
  });

  it('tells the sender the reason', async () => {
    await rejectCase(remittance);
    expect(await listRemittanceNotices(server, sender)).toEqual([
      expect.stringContaining('Branch closed'),
    ]);
  });

  it('refuses a paid remittance', async () => {
    await advanceSteps(3);
    await expect(rejectCase(remittance)).rejects.toMatchObject({ code: 'already_decided' });
  });

  it('moves the case to the history', async () => {
    await rejectCase(remittance);
    const query = { state: 'decided', q: remittance.receiverPhone };
    const { items } = await operator.call(partnerRemittanceQueue.list, { query });
    expect(items).toMatchObject([{ id: remittance.id, status: 'rejected' }]);
  });
});

describe('cancelling by the sender', () => {
  it('refunds at once before it is sent', async () => {
    await cancelRemittance(sender, remittance);
    expect(await getBalance(sender)).toBe(200_000);
  });

  describe('after it is sent', () => {
    beforeEach(async () => {
      await advanceSteps(1);
      await cancelRemittance(sender, remittance);
    });

    it('refunds nothing yet', async () => {
      expect(await getRemittance(sender, remittance)).toMatchObject({
        status: 'sent',
        cancelRequestedAt: expect.any(String),
      });
      expect(await getBalance(sender)).toBe(149_250);
    });

    it('flags the case', async () => {
      const { items } = await operator.call(partnerRemittanceQueue.list, {
        query: { q: remittance.trackingCode },
      });
      expect(items).toMatchObject([{ flagCount: 1 }]);
    });

    it('refunds when an operator confirms', async () => {
      await rejectCase(remittance);
      expect(await getRemittance(sender, remittance)).toMatchObject({ status: 'cancelled' });
      expect(await getBalance(sender)).toBe(200_000);
    });
  });
});
