import { coverageEndpoints } from '@qamariya/contracts/coverage';
import { beforeAll, describe, expect, it } from 'vitest';

import { getDeliveryRoute } from '#modules/coverage';
import { getOperator, setUpTestServer } from '#test';

const server = setUpTestServer();
let operator;

beforeAll(async () => {
  operator = await getOperator(server);
});

function saveRoutes(body) {
  return operator.call(coverageEndpoints.save, { body });
}

async function listPublicRoutes(query) {
  return (await server.call(coverageEndpoints.list, { query })).items;
}

describe('delivery routes', () => {
  it('defaults to a free route', async () => {
    await saveRoutes({ origin: 'YE-AD', destinations: ['YE-TA'] });
    expect(await listPublicRoutes({ origin: 'YE-AD' })).toMatchObject([{ fee: 0 }]);
  });

  it("publishes the fee and usual days without the courier's pay", async () => {
    await saveRoutes({
      origin: 'YE-IB',
      destinations: ['YE-HU'],
      fee: 900,
      courierPay: 600,
      usualDays: 3,
    });
    expect(await listPublicRoutes({ destination: 'YE-HU' })).toEqual([
      { origin: 'YE-IB', destination: 'YE-HU', fee: 900, usualDays: 3 },
    ]);
  });

  it('serves a route in one direction only', async () => {
    await saveRoutes({ origin: 'YE-DH', destinations: ['YE-MA'] });
    await expect(
      getDeliveryRoute(server.context.db, { origin: 'YE-MA', destination: 'YE-DH' })
    ).rejects.toMatchObject({ code: 'route_not_served' });
  });

  it('stops serving a deactivated route immediately', async () => {
    await saveRoutes({ origin: 'YE-HD', destinations: ['YE-SU'] });
    await listPublicRoutes({ origin: 'YE-HD' });
    await saveRoutes({ origin: 'YE-HD', destinations: ['YE-SU'], active: false });
    expect(await listPublicRoutes({ origin: 'YE-HD' })).toEqual([]);
  });

  it('lists unconfigured destinations as inactive for the operator', async () => {
    const { items } = await operator.call(coverageEndpoints.listManaged, {
      query: { origin: 'YE-SA' },
    });
    expect(items.filter((route) => !route.active)).toHaveLength(21);
  });
});
