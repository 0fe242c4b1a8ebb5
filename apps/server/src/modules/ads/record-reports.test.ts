import { identityEndpoints } from '@qamariya/contracts/identity';
import { DEFAULT_SETTINGS, settingsEndpoints } from '@qamariya/contracts/settings';
import { addDays, DAY_MS, getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { adViews } from '#schema/ads';
import {
  advanceClock,
  createAccount,
  DAY_SECONDS,
  getAd,
  getBalance,
  getOperator,
  publishAd,
  reportAd,
  runConcurrently,
  setUpTestServer,
  submitAd,
} from '#test';

const server = setUpTestServer();
let advertiser;
let viewers;

async function setPrice(adPricePerThousand) {
  const operator = await getOperator(server);
  await operator.call(settingsEndpoints.update, { body: { adPricePerThousand } });
}

beforeAll(async () => {
  // Starting at midnight keeps a test from crossing into another day by accident.
  const tomorrow = addDays(getAdenDate(server.clock.now()), 1);
  server.clock.advance(getAdenDayStart(tomorrow) - server.clock.now());
  viewers = await Promise.all(runConcurrently(12, () => createAccount(server)));
});

beforeEach(async () => {
  await setPrice(DEFAULT_SETTINGS.adPricePerThousand);
  advertiser = await createAccount(server, { roles: ['advertiser'], balances: { YER: 10_000 } });
});

describe('POST /ads/reports', () => {
  it('counts one impression and one click per user and day', async () => {
    const ad = await publishAd(server, advertiser);
    await Promise.all(runConcurrently(8, () => reportAd(viewers[0], ad, { clicked: true })));
    expect(await getAd(advertiser, ad)).toMatchObject({ impressions: 1, clicks: 1, spent: 2 });
  });

  it('counts the same user again on a later day', async () => {
    const ad = await publishAd(server, advertiser);
    await reportAd(viewers[0], ad);
    server.clock.advance(2 * DAY_MS);
    await reportAd(viewers[0], ad, { clicked: true });
    expect((await getAd(advertiser, ad)).days).toEqual([
      { date: ad.start, impressions: 1, clicks: 0 },
      { date: addDays(ad.start, 1), impressions: 0, clicks: 0 },
      { date: addDays(ad.start, 2), impressions: 1, clicks: 1 },
    ]);
  });

  it('ignores an ad that is not approved', async () => {
    const ad = await submitAd(server, advertiser);
    await reportAd(viewers[0], ad, { clicked: true });
    expect(await getAd(advertiser, ad)).toMatchObject({ impressions: 0, clicks: 0 });
  });

  it('ignores a user outside the audience', async () => {
    const ad = await publishAd(server, advertiser, { audience: 'abroad' });
    await reportAd(viewers[0], ad);
    expect((await getAd(advertiser, ad)).impressions).toBe(0);
  });

  it('ignores a user who has switched ad measurement off', async () => {
    const ad = await publishAd(server, advertiser);
    const viewer = await createAccount(server);
    await viewer.call(identityEndpoints.updateProfile, { body: { adMeasurement: false } });
    await reportAd(viewer, ad, { clicked: true });
    expect(await getAd(advertiser, ad)).toMatchObject({ impressions: 0, clicks: 0 });
  });

  it('charges the price that applied on submission', async () => {
    const ad = await publishAd(server, advertiser);
    await setPrice(9000);
    await reportAd(viewers[0], ad);
    expect((await getAd(advertiser, ad)).spent).toBe(2);
  });

  it('keeps no record of a viewer after the day', async () => {
    await reportAd(viewers[0], await publishAd(server, advertiser));
    await advanceClock(server, DAY_SECONDS);
    expect(await server.context.db.$count(adViews)).toBe(0);
  });
});

describe('a budget of 1,000 YER at 300 YER an impression', () => {
  let ad;

  beforeEach(async () => {
    await setPrice(300_000);
    ad = await publishAd(server, advertiser, { budget: 1000 });
    await Promise.all(viewers.map((viewer) => reportAd(viewer, ad)));
  });

  it('pays for three of twelve concurrent impressions', async () => {
    expect(await getAd(advertiser, ad)).toMatchObject({
      impressions: 3,
      spent: 900,
      status: 'ended',
      endCause: 'exhaust',
    });
  });

  it('refunds the remainder once', async () => {
    expect(await getBalance(advertiser)).toBe(9100);
  });

  it('still counts the clicks of the paid impressions', async () => {
    await Promise.all(viewers.map((viewer) => reportAd(viewer, ad, { clicked: true })));
    expect((await getAd(advertiser, ad)).clicks).toBe(3);
  });
});
