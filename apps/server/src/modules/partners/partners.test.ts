import { randomUUID } from 'node:crypto';

import { partnerEndpoints, partnerInputSchema } from '@qamariya/contracts/partners';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAccount, getOperator, sendRemittance, setUpTestServer } from '#test';

import { getPartner } from './partners';

const server = setUpTestServer();
const secret = `whsec_${btoa('a-signing-secret-of-enough-length')}`;
const body = { name: { en: 'Aden Link', ar: 'عدن لينك' }, countries: ['SA'], feeBasisPoints: 125 };
let operator;

beforeAll(async () => {
  operator = await getOperator(server);
});

function addPartner(overrides = {}) {
  const name = { ...body.name, en: randomUUID() };
  return operator.call(partnerEndpoints.create, { body: { ...body, name, ...overrides } });
}

it('refuses a second partner with the same name', async () => {
  const name = { en: 'Taiz Link', ar: 'تعز لينك' };
  await addPartner({ name });
  await expect(addPartner({ name })).rejects.toMatchObject({ code: 'partner_exists' });
});

it('lists a new partner in the language of the caller', async () => {
  const { id } = await addPartner();
  const { items } = await operator.call(partnerEndpoints.list, { language: 'ar' });
  expect(items.at(-1)).toMatchObject({ id, name: 'عدن لينك', feePercent: 1.25 });
});

describe('an inactive partner', () => {
  it('is not listed', async () => {
    const { id } = await addPartner({ active: false });
    expect((await operator.call(partnerEndpoints.list)).items.map((item) => item.id)).not.toContain(
      id
    );
  });

  it('takes no remittance', async () => {
    const { id } = await addPartner({ active: false });
    const sender = await createAccount(server, { balances: { YER: 100_000 } });
    await expect(sendRemittance(sender, { partnerId: id })).rejects.toMatchObject({
      code: 'partner_inactive',
    });
  });
});

describe('the signing secret', () => {
  it('is required with an address', async () => {
    await expect(addPartner({ apiUrl: server.url })).rejects.toMatchObject({
      code: 'partner_secret_required',
    });
  });

  it('is stored encrypted', async () => {
    const { id } = await addPartner({ apiUrl: server.url, secret });
    const { encryptedSecret } = await getPartner(server.context.db, id);
    expect(encryptedSecret.includes(secret)).toBe(false);
  });

  it('is kept by an update that omits it', async () => {
    const { id } = await addPartner({ apiUrl: server.url, secret });
    await operator.call(partnerEndpoints.update, {
      params: { id },
      body: { ...body, apiUrl: server.url },
    });
    const { encryptedSecret } = await getPartner(server.context.db, id);
    expect(server.context.keyring.decrypt(encryptedSecret).toString()).toBe(secret);
  });
});

it.each([
  'http://partner.example',
  'https://user:password@partner.example',
  'ftp://partner.example',
  'partner.example',
])('declares the address %s invalid', (apiUrl) => {
  expect(partnerInputSchema.safeParse({ ...body, apiUrl }).success).toBe(false);
});
