import { adEndpoints } from '@qamariya/contracts/ads';
import { shopEndpoints } from '@qamariya/contracts/catalog';
import { customerEndpoints, GRANTABLE_ROLES } from '@qamariya/contracts/customers';
import { courierEndpoints } from '@qamariya/contracts/delivery';
import { identityEndpoints } from '@qamariya/contracts/identity';
import { deletionEndpoints } from '@qamariya/contracts/privacy';
import { refundQueue } from '@qamariya/contracts/refunds';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  callWithId,
  countOutcomes,
  createAccount,
  createDeliveryFixture,
  getOperator,
  REFUND_WINDOW_SECONDS,
  requestRefund,
  setUpTestServer,
  submitAd,
} from '#test';

function setRole(actor, { id }, role, granted) {
  return actor.call(customerEndpoints.setRole, { params: { id }, body: { role, granted } });
}

async function listRoles(account) {
  return (await account.call(identityEndpoints.getProfile)).roles;
}

describe('PATCH /admin/customers/:id/roles', () => {
  const server = setUpTestServer();
  let operator;

  beforeAll(async () => {
    operator = await getOperator(server);
  });

  it('appoints a verified customer as an operator', async () => {
    const account = await createAccount(server);
    await setRole(operator, account, 'operator', true);
    expect(await listRoles(account)).toEqual(['subscriber', 'operator']);
  });

  it('closes the back office to a removed operator’s open session', async () => {
    const account = await createAccount(server, { roles: ['operator'] });
    await setRole(operator, account, 'operator', false);
    await expect(account.call(customerEndpoints.list)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(GRANTABLE_ROLES)('refuses the role %s to a new, unverified account', async (role) => {
    const account = await createAccount(server, { verified: false });
    await expect(setRole(operator, account, role, true)).rejects.toMatchObject({
      code: 'role_ineligible',
    });
  });

  it('refuses an operator a new role of their own', async () => {
    await expect(setRole(operator, operator, 'trader', true)).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it.each(['trader', 'courier'])('keeps the role of a working %s', async (role) => {
    const account = await createAccount(server, { roles: [role] });
    await expect(setRole(operator, account, role, false)).rejects.toMatchObject({
      code: 'role_in_use',
    });
  });

  it('keeps the role of an advertiser whose budget is held', async () => {
    const account = await createAccount(server, {
      roles: ['advertiser'],
      balances: { YER: 10_000 },
    });
    await submitAd(server, account);
    await expect(setRole(operator, account, 'advertiser', false)).rejects.toMatchObject({
      code: 'role_in_use',
    });
  });

  it('stops a removed advertiser from registering again', async () => {
    const account = await createAccount(server, { roles: ['advertiser'] });
    await setRole(operator, account, 'advertiser', false);
    const { company } = await account.call(adEndpoints.getCompany);
    await expect(account.call(adEndpoints.saveCompany, { body: company })).rejects.toMatchObject({
      code: 'advertising_suspended',
    });
  });

  it('is undone by reinstating the shop', async () => {
    const account = await createAccount(server, { roles: ['trader'] });
    const params = { id: (await account.call(shopEndpoints.getMine)).shop.id };
    await operator.call(shopEndpoints.suspend, { params, body: { reason: 'Complaints' } });
    await setRole(operator, account, 'trader', false);
    await operator.call(shopEndpoints.reinstate, { params });
    expect(await listRoles(account)).toContain('trader');
  });

  it('is undone by reinstating the courier', async () => {
    const account = await createAccount(server, { roles: ['courier'] });
    const params = { id: account.id };
    await operator.call(courierEndpoints.suspend, { params, body: { reason: 'Complaints' } });
    await setRole(operator, account, 'courier', false);
    await operator.call(courierEndpoints.reinstate, { params });
    expect(await listRoles(account)).toContain('courier');
  });

  describe('after a delivery and a suspension', () => {
    let fixture;

    beforeEach(async () => {
      fixture = await createDeliveryFixture(server);
    });

    async function expectRoleInUse(role) {
      await expect(setRole(operator, fixture[role], role, false)).rejects.toMatchObject({
        code: 'role_in_use',
      });
    }

    async function deliverAndSuspend(codCollected) {
      const order = await fixture.createDeliveredCashOrder(codCollected);
      const body = { reason: 'Complaints' };
      await callWithId(operator, shopEndpoints.suspend, { id: order.shopId }, body);
      await callWithId(operator, courierEndpoints.suspend, fixture.courier, body);
      return order;
    }

    it.each(['trader', 'courier'])('keeps the role of a %s while cash is short', async (role) => {
      await deliverAndSuspend(0);
      await advanceClock(server, REFUND_WINDOW_SECONDS);
      await expectRoleInUse(role);
    });

    it('keeps the role of a trader until the refund window ends', async () => {
      await deliverAndSuspend();
      await expectRoleInUse('trader');
      await advanceClock(server, REFUND_WINDOW_SECONDS);
      await setRole(operator, fixture.trader, 'trader', false);
      expect(await listRoles(fixture.trader)).toEqual(['subscriber']);
    });

    it('keeps the role of a trader with an open refund', async () => {
      await requestRefund(fixture.buyer, await deliverAndSuspend());
      await advanceClock(server, REFUND_WINDOW_SECONDS);
      await expectRoleInUse('trader');
    });

    it('keeps the role of a trader with a debt', async () => {
      const refund = await requestRefund(fixture.buyer, await deliverAndSuspend());
      await callWithId(operator, refundQueue.approve, refund);
      await advanceClock(server, REFUND_WINDOW_SECONDS);
      await expectRoleInUse('trader');
    });
  });
});

describe('the last operator', () => {
  const server = setUpTestServer();

  it('cannot close their account', async () => {
    const operator = await getOperator(server);
    const { blockers } = await operator.call(deletionEndpoints.getStatus);
    expect(blockers).toMatchObject([{ code: 'last_operator' }]);
  });

  it('cannot step down', async () => {
    const operator = await getOperator(server);
    await expect(setRole(operator, operator, 'operator', false)).rejects.toMatchObject({
      message: 'This is the last operator. Appoint another first',
    });
  });
});

describe('operators who all step down at once', () => {
  const server = setUpTestServer();

  it('leave exactly one', async () => {
    const operators = [await getOperator(server)];
    while (operators.length < 6)
      operators.push(await createAccount(server, { roles: ['operator'] }));
    // Opens a pooled connection for each request, so that the removals overlap.
    await Promise.all(operators.map(listRoles));

    const outcomes = await countOutcomes(
      operators.map((operator) => setRole(operator, operator, 'operator', false))
    );
    expect(outcomes).toEqual({ ok: 5, role_in_use: 1 });
  });
});
