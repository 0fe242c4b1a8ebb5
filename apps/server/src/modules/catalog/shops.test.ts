import { productEndpoints, shopEndpoints, shopQueue } from '@qamariya/contracts/catalog';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import { searchTerms, shops } from '#schema/catalog';
import {
  countOutcomes,
  createAccount,
  createProduct,
  getOperator,
  placeOrder,
  prepareOrder,
  runConcurrently,
  setOrderStatus,
  setUpTestServer,
} from '#test';

import { personalData } from './personal-data';

const APPLICATION = {
  name: 'بيت البن',
  governorate: 'YE-SA',
  district: 'حدة',
  landmark: 'جوار البريد',
  phone: '٧٧١٢٣٤٥٦٧',
};

const server = setUpTestServer();
let owner;
let operator;
let params;

beforeEach(async () => {
  operator = await getOperator(server);
  owner = await createAccount(server);
  params = { id: (await applyForShop(owner)).id };
});

const applyForShop = (account, overrides) =>
  account.call(shopEndpoints.apply, { body: { ...APPLICATION, ...overrides } });
const approveShop = () => operator.call(shopQueue.approve, { params });
const rejectShop = () =>
  operator.call(shopQueue.reject, { params, body: { reason: 'Unclear address' } });
const suspendShop = () =>
  operator.call(shopEndpoints.suspend, { params, body: { reason: 'Complaints' } });
const getOwnShop = async () => (await owner.call(shopEndpoints.getMine)).shop;
const listProducts = async () =>
  (await server.call(productEndpoints.list, { query: { shopId: params.id } })).items;

describe('an application', () => {
  it('needs a verified user', async () => {
    const unverifiedUser = await createAccount(server, { verified: false });
    await expect(applyForShop(unverifiedUser)).rejects.toMatchObject({
      code: 'verification_required',
    });
  });

  it('is accepted once when it is sent concurrently', async () => {
    const applicant = await createAccount(server);
    expect(await countOutcomes(runConcurrently(4, () => applyForShop(applicant)))).toEqual({
      ok: 1,
      shop_exists: 3,
    });
  });

  it('is hidden from buyers', async () => {
    await expect(server.call(shopEndpoints.get, { params })).rejects.toMatchObject({ status: 404 });
  });

  it('does not allow adding products', async () => {
    await expect(createProduct(owner)).rejects.toMatchObject({ status: 403 });
  });

  it('shows its owner the reason of a rejection', async () => {
    await rejectShop();
    expect(await getOwnShop()).toMatchObject({
      status: 'rejected',
      reason: 'Unclear address',
      actions: ['reapply'],
    });
  });

  it('returns to the queue after a reapplication', async () => {
    await rejectShop();
    await applyForShop(owner, { name: 'عطارة صنعاء' });
    const { items } = await operator.call(shopQueue.list, { query: { q: 'عطاره' } });
    expect(items).toMatchObject([{ id: params.id, status: 'pending', reason: null }]);
  });

  it('is decided once', async () => {
    expect(await countOutcomes([approveShop(), rejectShop()])).toEqual({
      ok: 1,
      already_decided: 1,
    });
  });

  it('is not decided by its applicant', async () => {
    const { id } = await applyForShop(operator);
    await expect(operator.call(shopQueue.approve, { params: { id } })).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it('cannot be approved by reinstating it', async () => {
    await expect(operator.call(shopEndpoints.reinstate, { params })).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });
});

describe('an approved shop', () => {
  let product;

  beforeEach(async () => {
    await approveShop();
    product = await createProduct(owner);
  });

  it('lists its products', async () => {
    expect(await listProducts()).toMatchObject([{ id: product.id }]);
  });

  it('lists its products in the governorate that it moves to', async () => {
    await owner.call(shopEndpoints.update, { body: { governorate: 'YE-TA' } });
    const { items } = await server.call(productEndpoints.list, { query: { governorate: 'YE-TA' } });
    expect(items).toMatchObject([{ id: product.id }]);
  });

  it('keeps its governorate while an order is open', async () => {
    const setGovernorate = (governorate) =>
      owner.call(shopEndpoints.update, { body: { governorate } });
    const order = await placeOrder(await createAccount(server), product, { payMethod: 'cod' });
    await expect(setGovernorate('YE-AD')).rejects.toMatchObject({ code: 'shop_has_open_orders' });
    expect(await setGovernorate('YE-SA')).toMatchObject({ governorate: 'YE-SA' });

    await setOrderStatus(owner, order, 'cancelled', { reason: 'We are moving' });
    expect(await setGovernorate('YE-AD')).toMatchObject({ governorate: 'YE-AD' });
  });

  it('lists nothing while paused', async () => {
    await owner.call(shopEndpoints.update, { body: { paused: true } });
    expect(await listProducts()).toEqual([]);
  });

  it('keeps its product pages while paused', async () => {
    await owner.call(shopEndpoints.update, { body: { paused: true } });
    expect(await server.call(productEndpoints.get, { params: { id: product.id } })).toMatchObject({
      shop: { isOpen: false },
    });
  });

  it('lists nothing while suspended, even if its owner resumes it', async () => {
    await suspendShop();
    await owner.call(shopEndpoints.update, { body: { paused: false } });
    expect(await listProducts()).toEqual([]);
  });

  it('still prepares an open order while suspended', async () => {
    const order = await placeOrder(await createAccount(server), product, { payMethod: 'cod' });
    await suspendShop();
    expect(await prepareOrder(owner, order)).toMatchObject({ status: 'ready' });
  });

  it('shows operators the reason of a suspension', async () => {
    await suspendShop();
    expect(await operator.call(shopQueue.get, { params })).toMatchObject({
      reason: 'Complaints',
      details: { status: 'suspended', actions: ['reinstate'] },
    });
  });

  it('lists its products again once reinstated', async () => {
    await suspendShop();
    await operator.call(shopEndpoints.reinstate, { params });
    expect(await listProducts()).toHaveLength(1);
  });

  it('keeps no name, address or phone after its owner is erased', async () => {
    await owner.call(shopEndpoints.update, { body: { name: 'باوزير' } });
    await runTransaction(server.context, (tx) => personalData.eraseData(tx, owner));
    const { db } = server.context;
    const storedRows = [
      await db.select().from(shops).where(eq(shops.id, params.id)),
      await db.select().from(searchTerms),
    ];
    expect(JSON.stringify(storedRows)).not.toMatch(/باوزير|البريد|771234567/);
  });
});
