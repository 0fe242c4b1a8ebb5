import { partnerRemittanceQueue } from '@qamariya/contracts/partner-network';
import { deletionEndpoints } from '@qamariya/contracts/privacy';
import { beforeEach, describe, expect, it } from 'vitest';

import { createLogger } from '#platform';
import {
  advanceClock,
  cancelRemittance,
  createAccount,
  DAY_SECONDS,
  getBalance,
  getManualPartner,
  getOperator,
  getRemittance,
  runConcurrently,
  sendRemittance,
  setUpTestServer,
  sumRemittanceEntries,
  waitForJobs,
} from '#test';

const POLL_SECONDS = 601;

const server = setUpTestServer({ logger: createLogger('error') });
let sender;
let remittance;

async function sendToPartner(mode = 'up') {
  server.partner.mode = mode;
  sender = await createAccount(server, { balances: { SAR: 100_000 } });
  remittance = await sendRemittance(sender, {
    partnerId: server.partner.id,
    amount: 40_050,
    currency: 'SAR',
  });
  await waitForJobs(server);
}

async function getStatus() {
  return (await getRemittance(sender, remittance)).status;
}

function sendCallback(status, signingOptions) {
  return server.partner.sendMessage(
    { type: 'remittance.updated', id: remittance.id, status },
    signingOptions
  );
}

async function callQueue(endpoint) {
  const operator = await getOperator(server);
  return operator.call(endpoint, {
    params: { id: remittance.id },
    body: endpoint.body && { reason: 'Checked by phone' },
  });
}

describe('with a reachable partner', () => {
  beforeEach(() => sendToPartner());

  it('delivers the amount as a decimal string', () => {
    expect(server.partner.remittances.get(remittance.id).description).toBe(
      '400.50 SAR for Fatima Ali Hassan'
    );
  });

  it('stores the reference of the partner', async () => {
    const { reference } = server.partner.remittances.get(remittance.id);
    expect(await getRemittance(sender, remittance)).toMatchObject({
      status: 'sent',
      partnerReference: reference,
    });
  });

  it('refunds on a failed callback', async () => {
    await sendCallback('failed');
    expect([await getStatus(), await getBalance(sender, 'SAR')]).toEqual(['failed', 100_000]);
  });

  it('credits the partner once for concurrent paid callbacks', async () => {
    await Promise.all(
      runConcurrently(10, (index) =>
        sendCallback('paid', { messageId: `${remittance.id}-${index % 3}` })
      )
    );
    expect(await sumRemittanceEntries(server, remittance)).toMatchObject({ partner: 40_050 });
  });

  it('replays the first reply to a repeated message', async () => {
    const firstReply = await sendCallback('available', { messageId: remittance.id });
    await sendCallback('paid');
    expect(await sendCallback('available', { messageId: remittance.id })).toEqual(firstReply);
  });

  it('refuses a repeated message id with a changed body', async () => {
    await sendCallback('available', { messageId: remittance.id });
    await expect(sendCallback('paid', { messageId: remittance.id })).rejects.toMatchObject({
      code: 'message_conflict',
    });
  });

  it.each(['sent', 'available', 'failed', 'cancelled'])(
    'ignores %s after paid',
    async (staleStatus) => {
      await sendCallback('paid');
      expect(await sendCallback(staleStatus)).toMatchObject({ status: 'paid' });
    }
  );

  it.each([
    ['a wrong secret', { secret: `whsec_${btoa('another-secret-of-enough-length')}` }],
    ['an old timestamp', { timestamp: new Date(Date.now() - 360_000) }],
  ])('refuses a callback with %s', async (_description, signingOptions) => {
    await expect(sendCallback('failed', signingOptions)).rejects.toMatchObject({
      code: 'invalid_signature',
    });
    expect(await getStatus()).toBe('sent');
  });

  it('refuses a callback about the remittance of another partner', async () => {
    const partnerId = (await getManualPartner(sender)).id;
    remittance = await sendRemittance(sender, { partnerId, amount: 1000, currency: 'SAR' });
    await expect(sendCallback('paid')).rejects.toMatchObject({ status: 404 });
  });

  it('polls when no callback comes', async () => {
    server.partner.setStatus(remittance.id, 'paid');
    await advanceClock(server, POLL_SECONDS);
    expect(await getStatus()).toBe('paid');
  });

  it('refunds a cancellation that the partner confirms', async () => {
    await cancelRemittance(sender, remittance);
    await waitForJobs(server);
    expect([await getStatus(), await getBalance(sender, 'SAR')]).toEqual(['cancelled', 100_000]);
  });

  it('ends as paid when the payout beat the cancellation', async () => {
    server.partner.setStatus(remittance.id, 'paid');
    await cancelRemittance(sender, remittance);
    await waitForJobs(server);
    expect(await getStatus()).toBe('paid');
  });

  it('tells the partner about a refund by an operator', async () => {
    await callQueue(partnerRemittanceQueue.reject);
    await waitForJobs(server);
    expect(server.partner.remittances.get(remittance.id).status).toBe('cancelled');
  });
});

describe.each(['down', 'garbled'])('with a partner that is %s', (mode) => {
  beforeEach(() => sendToPartner(mode));

  it('never refunds on silence', async () => {
    await cancelRemittance(sender, remittance);
    await advanceClock(server, 40 * DAY_SECONDS);
    expect(await getStatus()).toBe('sent');
  });

  it('completes the delivery after the partner recovers', async () => {
    server.partner.mode = 'up';
    await advanceClock(server, 60);
    const { reference } = server.partner.remittances.get(remittance.id);
    expect(await getRemittance(sender, remittance)).toMatchObject({ partnerReference: reference });
  });
});

describe('a failure reported after a payout', () => {
  beforeEach(async () => {
    await sendToPartner();
    await sendCallback('paid');
    await sendCallback('failed');
  });

  it('goes to an operator and leaves the remittance paid', async () => {
    expect(await callQueue(partnerRemittanceQueue.get)).toMatchObject({
      status: 'pending',
      details: { status: 'paid', disputeStatus: 'open' },
    });
  });

  it('keeps the account of the sender from closing', async () => {
    const { blockers } = await sender.call(deletionEndpoints.getStatus);
    expect(blockers).toContainEqual(expect.objectContaining({ code: 'open_remittance' }));
  });

  it('reverses the payout and refunds the sender when accepted', async () => {
    await callQueue(partnerRemittanceQueue.approve);
    expect(await sumRemittanceEntries(server, remittance)).toEqual({});
  });
});

describe('a payout reported after a refund', () => {
  beforeEach(async () => {
    await sendToPartner();
    await sendCallback('failed');
    await sendCallback('paid');
  });

  it('goes to an operator and moves no money', async () => {
    expect(await callQueue(partnerRemittanceQueue.get)).toMatchObject({
      status: 'pending',
      details: { disputeStatus: 'open' },
    });
    expect(await sumRemittanceEntries(server, remittance)).toEqual({});
  });

  it('is booked as a loss when accepted', async () => {
    await callQueue(partnerRemittanceQueue.approve);
    expect(await sumRemittanceEntries(server, remittance)).toEqual({
      losses: -40_050,
      partner: 40_050,
    });
  });

  it('moves no money when rejected', async () => {
    await callQueue(partnerRemittanceQueue.reject);
    expect(await sumRemittanceEntries(server, remittance)).toEqual({});
  });

  it('does not reopen when reported again', async () => {
    await callQueue(partnerRemittanceQueue.approve);
    await sendCallback('paid');
    await expect(callQueue(partnerRemittanceQueue.approve)).rejects.toMatchObject({
      code: 'already_decided',
    });
  });
});
