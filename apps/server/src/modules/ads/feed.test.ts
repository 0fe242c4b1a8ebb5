import { adEndpoints } from '@qamariya/contracts/ads';
import { productEndpoints, shopEndpoints } from '@qamariya/contracts/catalog';
import {
  addDays,
  getAdenDate,
  getAdenDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '@qamariya/contracts/time';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { createAccount, createProduct, getAd, publishAd, setUpTestServer, submitAd } from '#test';

import { expiredAdsSweep } from './close-ad';

const server = setUpTestServer();
let advertiser;
let viewer;
let viewerAbroad;

beforeAll(async () => {
  advertiser = await createAccount(server, { roles: ['advertiser'], balances: { YER: 100_000 } });
  viewer = await createAccount(server);
  viewerAbroad = await createAccount(server, { phone: '+966500000001' });
});

afterEach(async () => {
  const { items } = await advertiser.call(adEndpoints.list);
  for (const { id } of items.filter((ad) => ad.actions.includes('stop')))
    await advertiser.call(adEndpoints.stop, { params: { id } });
});

async function listFeedIds(account = viewer) {
  const { items } = await account.call(adEndpoints.listFeed);
  return items.map((ad) => ad.id);
}

/** Moves the clock forward to `offsetMs` after the Asia/Aden midnight that starts `date`. */
function setClock(date, offsetMs = 0) {
  server.clock.advance(getAdenDayStart(date) - server.clock.now() + offsetMs);
}

describe('GET /ads/feed', () => {
  it('omits an ad that is not approved', async () => {
    await submitAd(server, advertiser);
    expect(await listFeedIds()).toEqual([]);
  });

  it.each([
    ['inside', [1, 0]],
    ['abroad', [0, 1]],
    ['both', [1, 1]],
  ])('applies the audience %s', async (audience, expectedCounts) => {
    await publishAd(server, advertiser, { audience });
    const feeds = [await listFeedIds(viewer), await listFeedIds(viewerAbroad)];
    expect(feeds.map((ids) => ids.length)).toEqual(expectedCounts);
  });

  it('gives every ad the first position over time', async () => {
    for (const budget of [1000, 5000, 50_000]) await publishAd(server, advertiser, { budget });
    const firstIds = new Set();
    for (let hour = 0; hour < 60; hour += 1) {
      server.clock.advance(HOUR_MS);
      firstIds.add((await listFeedIds())[0]);
    }
    expect(firstIds.size).toBe(3);
  });
});

describe('an ad for a product', () => {
  async function publishProductAd() {
    const trader = await createAccount(server, { roles: ['trader'] });
    const product = await createProduct(trader);
    const ad = await publishAd(server, advertiser, { target: `/products/${product.id}` });
    return { trader, product, ad };
  }

  it('is served while the product is on sale', async () => {
    const { ad } = await publishProductAd();
    expect(await listFeedIds()).toEqual([ad.id]);
  });

  it('is not served after the product is archived', async () => {
    const { trader, product } = await publishProductAd();
    await trader.call(productEndpoints.archive, { params: { id: product.id } });
    expect(await listFeedIds()).toEqual([]);
  });

  it('tells the advertiser that the product is archived', async () => {
    const { trader, product, ad } = await publishProductAd();
    await trader.call(productEndpoints.archive, { params: { id: product.id } });
    expect((await getAd(advertiser, ad)).isTargetAvailable).toBe(false);
  });

  it('is not served while the shop is paused', async () => {
    const { trader } = await publishProductAd();
    await trader.call(shopEndpoints.update, { body: { paused: true } });
    expect(await listFeedIds()).toEqual([]);
  });
});

describe('the dates of an ad', () => {
  function publishFutureAd() {
    const start = addDays(getAdenDate(server.clock.now()), 2);
    return publishAd(server, advertiser, { start, end: addDays(start, 1) });
  }

  it('exclude the minute before the first day', async () => {
    const ad = await publishFutureAd();
    setClock(ad.start, -MINUTE_MS);
    expect(await listFeedIds()).toEqual([]);
  });

  it('include the start of the first day', async () => {
    const ad = await publishFutureAd();
    setClock(ad.start);
    expect(await listFeedIds()).toEqual([ad.id]);
  });

  it('include the last minute of the last day', async () => {
    const ad = await publishFutureAd();
    setClock(addDays(ad.end, 1), -MINUTE_MS);
    await expiredAdsSweep.run(server.context);
    expect(await listFeedIds()).toEqual([ad.id]);
  });

  it('exclude the next midnight, even before the sweep has run', async () => {
    const ad = await publishFutureAd();
    setClock(addDays(ad.end, 1));
    expect(await listFeedIds()).toEqual([]);
  });

  it('end the ad at the next midnight', async () => {
    const ad = await publishFutureAd();
    setClock(addDays(ad.end, 1));
    await expiredAdsSweep.run(server.context);
    expect(await getAd(advertiser, ad)).toMatchObject({ status: 'ended', endCause: 'expire' });
  });
});
