import { auditEndpoints } from '@qamariya/contracts/audit';
import { customerEndpoints } from '@qamariya/contracts/customers';
import { settingsEndpoints } from '@qamariya/contracts/settings';
import { DAY_MS, getAdenDate } from '@qamariya/contracts/time';
import { beforeAll, describe, expect, it } from 'vitest';

import { auditEvents } from '#schema/audit';
import { createAccount, setUpTestServer } from '#test';

const server = setUpTestServer();
let operator;
let customer;

beforeAll(async () => {
  operator = await createAccount(server, { fullName: 'Khaled Abdo', roles: ['operator'] });
  customer = await createAccount(server, {
    fullName: 'هدى سالم',
    phone: '+967711234567',
    verified: false,
  });
  await operator.call(customerEndpoints.setFrozen, {
    params: { id: customer.id },
    body: { frozen: true, reason: 'Court order on 100% of the balance' },
  });
  server.clock.advance(2 * DAY_MS);
  await operator.call(settingsEndpoints.update, { body: { minimumFeeUsd: 50 } });
});

function searchLog(query) {
  return operator.call(auditEndpoints.list, { query });
}

async function listActions(query) {
  return (await searchLog(query)).items.map((entry) => entry.action);
}

describe('GET /admin/audit', () => {
  it.each(['FROZE', 'تَجميد', 'court order', '%', 'هدي سالم', '711234567'])(
    'finds an action by "%s"',
    async (q) => {
      expect(await listActions({ q })).toEqual(['customers.freeze']);
    }
  );

  it('finds actions by the operator’s name, newest first', async () => {
    expect(await listActions({ q: 'khaled', limit: 2 })).toEqual([
      'settings.update',
      'customers.freeze',
    ]);
  });

  it('filters by customer', async () => {
    expect(await listActions({ userId: customer.id })).toEqual(['customers.freeze']);
  });

  it('filters by day', async () => {
    const [newestEntry] = (await searchLog()).items;
    expect(await listActions({ date: getAdenDate(new Date(newestEntry.createdAt)) })).toEqual([
      'settings.update',
    ]);
  });

  it('continues from a cursor', async () => {
    const { nextCursor } = await searchLog({ limit: 1 });
    expect(await listActions({ limit: 1, cursor: nextCursor })).toEqual(['customers.freeze']);
  });

  it('shows the old and the new value of a setting', async () => {
    const [entry] = (await searchLog({ q: 'Minimum fee' })).items;
    expect(entry.detail).toBe('0.25 → 0.50');
  });
});

describe('the audit table', () => {
  const appendOnlyError = { cause: { message: 'Table audit_events is append-only' } };

  it('rejects a deletion', async () => {
    await expect(server.context.db.delete(auditEvents)).rejects.toMatchObject(appendOnlyError);
  });

  it('rejects a rewritten reason', async () => {
    await expect(
      server.context.db.update(auditEvents).set({ detail: 'Rewritten' })
    ).rejects.toMatchObject(appendOnlyError);
  });
});
