import { adEndpoints, adQueue } from '@qamariya/contracts/ads';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { addDays, getAdenDate } from '@qamariya/contracts/time';

import { getOperator } from '../../dev/server/accounts';
import { drawIdCard } from '../../dev/server/pictures';

/** Submits a week-long ad for `advertiser`, an account created with `roles: ['advertiser']`. */
export async function submitAd(server, advertiser, overrides = {}) {
  const image = await advertiser.call(mediaEndpoints.uploadPhoto, { file: await drawIdCard('1') });
  const today = getAdenDate(server.clock.now());
  const body = {
    imageRef: image.id,
    title: 'Harazi coffee',
    target: '/store',
    start: today,
    end: addDays(today, 6),
    budget: 10_000,
    pinDigest: advertiser.pinDigest,
    ...overrides,
  };
  return advertiser.call(adEndpoints.create, { body });
}

/** Submits an ad and approves it. */
export async function publishAd(server, advertiser, overrides) {
  const ad = await submitAd(server, advertiser, overrides);
  const operator = await getOperator(server);
  await operator.call(adQueue.approve, { params: { id: ad.id } });
  return ad;
}

export function getAd(advertiser, { id }) {
  return advertiser.call(adEndpoints.get, { params: { id } });
}

export function reportAd(viewer, { id }, { clicked = false } = {}) {
  return viewer.call(adEndpoints.report, { body: { reports: [{ adId: id, clicked }] } });
}
