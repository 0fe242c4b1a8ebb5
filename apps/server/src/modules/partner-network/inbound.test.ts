import { inboundEndpoints } from '@qamariya/contracts/partner-network';
import { beforeEach, describe, expect, it } from 'vitest';

import { generateCode } from '#platform';
import {
  createAccount,
  getBalance,
  getManualPartner,
  getOperator,
  readSms,
  receiveRemittance,
  runConcurrently,
  setUpTestServer,
  sumRemittanceEntries,
} from '#test';

const server = setUpTestServer();
let operator;
let receiver;
let fields;

beforeEach(async () => {
  operator = await getOperator(server);
  receiver = await createAccount(server);
  fields = {
    reference: `REF-${generateCode(8)}`,
    senderName: 'Ali Ahmed Alamri',
    receiverName: receiver.fullName,
    receiverPhone: receiver.phone,
    currency: 'SAR',
  };
});

function sendInbound(overrides = {}) {
  return server.partner.sendMessage({
    type: 'inbound.create',
    ...fields,
    amount: '500.25',
    ...overrides,
  });
}

async function submitForm(overrides = {}) {
  const partnerId = (await getManualPartner(operator)).id;
  return operator.call(inboundEndpoints.create, {
    body: { ...fields, partnerId, amount: 50_025, ...overrides },
  });
}

describe('by protocol', () => {
  it('is collected like any other remittance', async () => {
    await receiveRemittance(receiver, { ...fields, ...(await sendInbound()) });
    expect(await getBalance(receiver, 'SAR')).toBe(50_025);
  });

  it('texts the receiver the code', async () => {
    const { trackingCode } = await sendInbound();
    expect(await readSms(server, receiver.phone)).toContainEqual(
      expect.stringContaining(trackingCode)
    );
  });

  it('records a reference once under concurrent messages', async () => {
    const replies = await Promise.all(runConcurrently(8, () => sendInbound()));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await sumRemittanceEntries(server, replies[0])).toEqual({
      partner: -50_025,
      remittances_payable: 50_025,
    });
  });

  it('refuses a known reference with another amount', async () => {
    await sendInbound();
    await expect(sendInbound({ amount: '600.00' })).rejects.toMatchObject({
      code: 'reference_conflict',
    });
  });

  it.each([500, '1e3', '-5', '0', '1.005', '1,000'])('refuses the amount %j', async (amount) => {
    await expect(sendInbound({ amount })).rejects.toMatchObject({
      details: { fields: { amount: expect.any(String) } },
    });
  });

  it('lets the partner cancel before collection', async () => {
    const remittance = await sendInbound();
    await server.partner.sendMessage({ type: 'inbound.cancel', reference: fields.reference });
    expect(await sumRemittanceEntries(server, remittance)).toEqual({});
  });

  it.each(['inbound.status', 'inbound.cancel'])(
    'answers %s with paid after collection',
    async (type) => {
      await receiveRemittance(receiver, { ...fields, ...(await sendInbound()) });
      expect(await server.partner.sendMessage({ type, reference: fields.reference })).toMatchObject(
        { status: 'paid' }
      );
    }
  );

  it('hides the references of another partner', async () => {
    await submitForm();
    await expect(
      server.partner.sendMessage({ type: 'inbound.cancel', reference: fields.reference })
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('by form', () => {
  it('adds nothing when submitted twice', async () => {
    expect((await submitForm()).id).toBe((await submitForm()).id);
  });

  it('refuses the number of the operator', async () => {
    await expect(submitForm({ receiverPhone: operator.phone })).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it('is found by its reference', async () => {
    const { id } = await submitForm();
    const { items } = await operator.call(inboundEndpoints.list, {
      query: { q: fields.reference.toLowerCase() },
    });
    expect(items).toMatchObject([{ id }]);
  });

  it('cannot be collected once returned', async () => {
    const remittance = await submitForm();
    await operator.call(inboundEndpoints.cancel, {
      params: { id: remittance.id },
      body: { reason: 'Wrong amount' },
    });
    await expect(receiveRemittance(receiver, remittance)).rejects.toMatchObject({
      code: 'remittance_cancelled',
    });
  });
});

describe('after an operator returned it', () => {
  function returnRemittance({ id }) {
    return operator.call(inboundEndpoints.cancel, { params: { id }, body: { reason: 'Mistyped' } });
  }

  it('is corrected by the form under the same reference', async () => {
    await returnRemittance(await submitForm({ amount: 500_250 }));
    expect(await submitForm()).toMatchObject({ status: 'available', amount: 50_025 });
  });

  it('is not revived by a message with other details', async () => {
    await returnRemittance(await sendInbound());
    await expect(sendInbound({ senderName: 'Ali Alamri' })).rejects.toMatchObject({
      code: 'reference_conflict',
    });
  });

  it('is not revived by the form once the partner has cancelled it', async () => {
    await returnRemittance(await sendInbound());
    await server.partner.sendMessage({ type: 'inbound.cancel', reference: fields.reference });
    await expect(submitForm({ partnerId: server.partner.id })).rejects.toMatchObject({
      code: 'remittance_cancelled',
    });
  });
});
