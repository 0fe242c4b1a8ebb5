import { billEndpoints, bundleEndpoints, providerEndpoints } from '@qamariya/contracts/billing';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { auditEvents } from '#schema/audit';
import { buyBundle, createAccount, getOperator, payBill, setUpTestServer } from '#test';

const server = setUpTestServer();
let operator;
let payer;

const PROVIDER = {
  name: { en: 'Fibre', ar: 'فايبر' },
  kind: 'internet',
  patterns: ['55xxx'],
  minAmount: 100,
  maxAmount: 5000,
  active: true,
};
const BUNDLE = {
  operator: 'yemen-mobile',
  name: { en: 'Night', ar: 'الليلية' },
  description: { en: '', ar: '' },
  kind: 'data',
  price: 700,
  validityDays: 3,
  active: true,
};

beforeAll(async () => {
  operator = await getOperator(server);
  payer = await createAccount(server, { balances: { YER: 100_000 } });
});

function createProvider(overrides) {
  return operator.call(providerEndpoints.create, { body: { ...PROVIDER, ...overrides } });
}

function createBundle(code) {
  return operator.call(bundleEndpoints.create, { body: { ...BUNDLE, code } });
}

function updateBundle({ id, ...body }) {
  return operator.call(bundleEndpoints.update, { params: { id }, body });
}

function deactivateProvider(id) {
  return operator.call(providerEndpoints.update, {
    params: { id },
    body: { ...PROVIDER, active: false },
  });
}

describe('providers', () => {
  it('accepts payments to an added provider at once', async () => {
    await createProvider({ id: 'fibre' });
    expect(await payBill(payer, { provider: 'fibre', accountNo: '55123' })).toMatchObject({
      status: 'success',
    });
  });

  it.each([
    ['provider_id_taken', { id: 'sabafon' }],
    ['invalid_input', { id: 'regex', patterns: ['(7+)+'] }],
    ['invalid_input', { id: 'inverted', minAmount: 5001 }],
  ])('refuses with %s for %j', async (code, overrides) => {
    await expect(createProvider(overrides)).rejects.toMatchObject({ code });
  });

  it('refuses payments to an inactive provider', async () => {
    await deactivateProvider('y');
    await expect(payBill(payer, { provider: 'y', accountNo: '55123' })).rejects.toMatchObject({
      code: 'provider_unavailable',
    });
  });

  it('hides the bundles of an inactive provider', async () => {
    await deactivateProvider('aden-net');
    expect(
      (await server.call(bundleEndpoints.list, { query: { operator: 'aden-net' } })).items
    ).toEqual([]);
  });
});

describe('bundles', () => {
  it('refuses a code that the provider already has', async () => {
    await expect(createBundle('B101')).rejects.toMatchObject({ code: 'bundle_code_taken' });
  });

  it('does not sell an inactive bundle', async () => {
    const bundle = await updateBundle({ ...(await createBundle('N1')), active: false });
    await expect(buyBundle(payer, { bundleId: bundle.id })).rejects.toMatchObject({
      code: 'bundle_unavailable',
    });
  });

  it('keeps a receipt unchanged when its bundle is edited', async () => {
    const bundle = await createBundle('N2');
    const purchase = await buyBundle(payer, { bundleId: bundle.id });
    await updateBundle({ ...bundle, price: 900, name: { en: 'Day', ar: 'النهارية' } });
    expect(
      await payer.call(billEndpoints.getBundlePurchase, { params: { id: purchase.id } })
    ).toEqual(purchase);
  });

  it('audits a change', async () => {
    const { id } = await createBundle('N3');
    expect(
      await server.context.db.select().from(auditEvents).where(eq(auditEvents.refId, id))
    ).toMatchObject([{ operatorId: operator.id, action: 'bundles.save' }]);
  });
});
