import { randomUUID } from 'node:crypto';

import { activityEndpoints } from '@qamariya/contracts/activity';
import { adEndpoints, adQueue } from '@qamariya/contracts/ads';
import { noticeEndpoints } from '@qamariya/contracts/notices';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  countOutcomes,
  createAccount,
  DAY_SECONDS,
  getAd,
  getBalance,
  getOperator,
  publishAd,
  reportAd,
  setUpTestServer,
  submitAd,
} from '#test';

const WEEK_SECONDS = 7 * DAY_SECONDS;

const server = setUpTestServer();
let advertiser;
let operator;

beforeEach(async () => {
  advertiser = await createAccount(server, { roles: ['advertiser'], balances: { YER: 50_000 } });
  operator = await getOperator(server);
});

function stopAd({ id }, account = advertiser) {
  return account.call(adEndpoints.stop, { params: { id } });
}

function rejectAd({ id }) {
  return operator.call(adQueue.reject, { params: { id }, body: { reason: 'Blurred picture' } });
}

describe('PUT /advertiser', () => {
  const body = { name: 'Saba Mills', registrationNumber: '١٢٣/٤٥', governorate: 'YE-AD' };

  it('accepts a registration number in Arabic digits', async () => {
    const company = await advertiser.call(adEndpoints.saveCompany, { body });
    expect(company.registrationNumber).toBe('123/45');
  });

  it('refuses an unverified user', async () => {
    const account = await createAccount(server, { verified: false });
    await expect(account.call(adEndpoints.saveCompany, { body })).rejects.toMatchObject({
      code: 'verification_required',
    });
  });

  it('refuses a user who lives abroad', async () => {
    const account = await createAccount(server, { phone: '+966500000001' });
    await expect(account.call(adEndpoints.saveCompany, { body })).rejects.toMatchObject({
      code: 'advertiser_abroad',
    });
  });

  it('does not rename an approved ad', async () => {
    const ad = await publishAd(server, advertiser);
    await advertiser.call(adEndpoints.saveCompany, { body });
    expect((await getAd(advertiser, ad)).companyName).toBe(ad.companyName);
  });
});

describe('POST /ads', () => {
  it('holds the budget', async () => {
    await submitAd(server, advertiser);
    expect(await getBalance(advertiser)).toBe(40_000);
  });

  it.each([
    ['a budget above the balance', { budget: 50_001 }, 'insufficient_balance'],
    ['an end before the start', { start: '2199-01-01' }, 'end_before_start'],
    ['an end in the past', { start: '2020-01-01', end: '2020-01-02' }, 'end_out_of_range'],
    ['an end more than a year away', { end: '2199-01-01' }, 'end_out_of_range'],
    ['a changed price', { expectedPricePerThousand: 1500 }, 'ad_price_changed'],
    ['an external target', { target: 'https://example.com' }, 'invalid_input'],
    ['a target that prefills a payment', { target: '/transfer?phone=770000001' }, 'invalid_input'],
    ['an unknown shop', { target: `/shops/${randomUUID()}` }, 'ad_target_unavailable'],
    ['an unknown image', { imageRef: randomUUID() }, 'file_missing'],
  ])('refuses %s', async (_description, overrides, code) => {
    await expect(submitAd(server, advertiser, overrides)).rejects.toMatchObject({ code });
  });
});

describe('the refund of a budget', () => {
  async function publishViewedAd() {
    const ad = await publishAd(server, advertiser);
    await reportAd(operator, ad);
    return ad;
  }

  it('is complete on rejection', async () => {
    await rejectAd(await submitAd(server, advertiser));
    expect(await getBalance(advertiser)).toBe(50_000);
  });

  it('is complete when the ad expires before its review', async () => {
    await submitAd(server, advertiser);
    await advanceClock(server, WEEK_SECONDS);
    expect(await getBalance(advertiser)).toBe(50_000);
  });

  it('excludes the spend on stop', async () => {
    await stopAd(await publishViewedAd());
    expect(await getBalance(advertiser)).toBe(49_998);
  });

  it('excludes the spend after the last day', async () => {
    await publishViewedAd();
    await advanceClock(server, WEEK_SECONDS);
    expect(await getBalance(advertiser)).toBe(49_998);
  });

  it('excludes the spend when an operator takes the ad down', async () => {
    const { id } = await publishViewedAd();
    await operator.call(adEndpoints.remove, { params: { id }, body: { reason: 'Misleading' } });
    expect(await getBalance(advertiser)).toBe(49_998);
  });

  it('is paid once when stops race a rejection', async () => {
    const ad = await submitAd(server, advertiser);
    const outcomes = await countOutcomes([stopAd(ad), rejectAd(ad), stopAd(ad)]);
    expect([outcomes.ok, await getBalance(advertiser)]).toEqual([1, 50_000]);
  });

  it('reaches the advertiser as a notice with the reason', async () => {
    await rejectAd(await submitAd(server, advertiser));
    const { items } = await advertiser.call(noticeEndpoints.list);
    expect(items[0].text).toBe(
      'Your ad “Harazi coffee” was rejected: Blurred picture. 10,000 YER is back in your wallet'
    );
  });

  it('leaves only the spend in the activity list', async () => {
    await stopAd(await publishViewedAd());
    const { items } = await advertiser.call(activityEndpoints.list, { query: { type: 'ad' } });
    expect(items).toMatchObject([{ amount: -2, status: 'completed' }]);
  });

  it('cannot be triggered by another advertiser', async () => {
    const ad = await submitAd(server, advertiser);
    const otherAdvertiser = await createAccount(server, { roles: ['advertiser'] });
    await expect(stopAd(ad, otherAdvertiser)).rejects.toMatchObject({ status: 404 });
  });
});

describe('the ads queue', () => {
  it('finds a title typed without its hamza', async () => {
    const ad = await submitAd(server, advertiser, { title: 'أجود أنواع البخور' });
    const { items } = await operator.call(adQueue.list, { query: { q: 'اجود' } });
    expect(items).toMatchObject([{ id: ad.id }]);
  });

  it('keeps an ad that was stopped before its review out of the history', async () => {
    await stopAd(await submitAd(server, advertiser, { title: 'Withdrawn' }));
    const { items } = await operator.call(adQueue.list, {
      query: { state: 'decided', q: 'Withdrawn' },
    });
    expect(items).toEqual([]);
  });

  it('refuses an operator’s own ad', async () => {
    const account = await createAccount(server, {
      roles: ['advertiser', 'operator'],
      balances: { YER: 10_000 },
    });
    const { id } = await submitAd(server, account);
    await expect(account.call(adQueue.approve, { params: { id } })).rejects.toMatchObject({
      code: 'own_case',
    });
  });
});
