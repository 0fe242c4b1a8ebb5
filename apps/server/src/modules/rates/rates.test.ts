import { rateEndpoints } from '@qamariya/contracts/rates';
import { DAY_MS } from '@qamariya/contracts/time';
import { desc } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { auditEvents } from '#schema/audit';
import { getOperator, setUpTestServer } from '#test';

const server = setUpTestServer();
let operator;

function publishDollarRates(buy, sell, overrides = {}) {
  const quotes = { USD: { buy, sell }, SAR: { buy: 13_980, sell: 14_020 } };
  return operator.call(rateEndpoints.publish, { body: { zone: 'sanaa', quotes, ...overrides } });
}

async function listDollarBuyRates(days) {
  const { items } = await server.call(rateEndpoints.listHistory, { query: { days } });
  return items.map(({ quotes }) => quotes.USD.buy);
}

beforeEach(async () => {
  server.clock.advance(10 * DAY_MS);
  operator = await getOperator(server);
  await publishDollarRates(50_000, 60_000, { confirmed: true });
});

describe('POST /admin/rates', () => {
  it('makes the rates current at once', async () => {
    await publishDollarRates(51_000, 60_000);
    expect(await server.call(rateEndpoints.getCurrent)).toMatchObject({
      rates: { USD: 555 },
      isStale: false,
    });
  });

  it('refuses a buy rate above the sell rate, even when confirmed', async () => {
    await expect(publishDollarRates(60_001, 60_000, { confirmed: true })).rejects.toThrow(
      'The buy rate cannot be above the sell rate'
    );
  });

  it('accepts a change of exactly 5% without confirmation', async () => {
    expect((await publishDollarRates(47_500, 63_000)).quotes.USD).toEqual({
      buy: 47_500,
      sell: 63_000,
    });
  });

  it('names a larger change and asks for confirmation', async () => {
    await expect(publishDollarRates(47_499, 60_000)).rejects.toMatchObject({
      code: 'rate_change_unconfirmed',
      message: 'US dollar: the buy rate goes from 500 to 474.99',
    });
  });

  it('audits the published figures', async () => {
    const [event] = await server.context.db
      .select()
      .from(auditEvents)
      .orderBy(desc(auditEvents.id));
    expect(event).toMatchObject({
      operatorId: operator.id,
      detail: 'USD 500 / 600, SAR 139.8 / 140.2',
    });
  });
});

it('marks rates as stale after 24 hours', async () => {
  server.clock.advance(DAY_MS + 1);
  expect((await server.call(rateEndpoints.getCurrent)).isStale).toBe(true);
});

describe('GET /rates/history', () => {
  it('lists the last rates of each day in the period', async () => {
    server.clock.advance(DAY_MS);
    await publishDollarRates(50_100, 60_000);
    await publishDollarRates(50_200, 60_000);
    expect(await listDollarBuyRates(7)).toEqual([50_000, 50_200]);
  });

  it("omits another zone's rates", async () => {
    server.clock.advance(DAY_MS);
    await publishDollarRates(160_000, 162_000, { zone: 'aden', confirmed: true });
    expect(await listDollarBuyRates(7)).toEqual([160_000]);
  });
});
