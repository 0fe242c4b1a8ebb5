import { type Ad, adEndpoints, adQueue, buildAdTarget } from '@qamariya/contracts/ads';
import { productEndpoints } from '@qamariya/contracts/catalog';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { addDays, DAY_MS, getAdenDate, HOUR_MS } from '@qamariya/contracts/time';

import type { DevServer } from '../dev-server';
import { drawPicture } from '../pictures';
import type { People } from './people';

interface SampleAd {
  title: string;
  icon: string;
  background: string;
  /** Finds the product that the ad opens. Without it, the ad opens the store. */
  productSearch?: string;
  budget: number;
}

const LIVE_ADS: SampleAd[] = [
  {
    title: 'وصل محصول البن الحرازي',
    icon: 'hot-beverage',
    background: '#F3DFC1',
    productSearch: 'بن حرازي',
    budget: 1000,
  },
  {
    title: 'عسل سدر دوعني يصلك إلى باب البيت',
    icon: 'honey-pot',
    background: '#FFE7A8',
    productSearch: 'عسل سدر دوعني',
    budget: 40_000,
  },
];
const REJECTED_AD: SampleAd = {
  title: 'أرخص أسعار في اليمن',
  icon: 'label',
  background: '#DCEBFA',
  budget: 10_000,
};
const PENDING_AD: SampleAd = {
  title: 'زبيب ولوز العيد بأسعار الجملة',
  icon: 'grapes',
  background: '#EBDDF5',
  budget: 25_000,
};

/** How many people saw the live ads on each of the past days, oldest first. */
const DAILY_VIEWER_COUNTS = [3, 5, 4, 6, 5, 7, 4, 6, 8, 7, 8, 6];

async function findProductPath(server: DevServer, q: string): Promise<string> {
  const [product] = (await server.call(productEndpoints.list, { query: { q } })).items;
  if (!product) throw new Error(`No sample product matches "${q}"`);
  return buildAdTarget({ type: 'product', id: product.id });
}

async function submitAd(
  server: DevServer,
  { advertiser }: People,
  { icon, background, productSearch, ...ad }: SampleAd
): Promise<Ad> {
  const image = await advertiser.call(mediaEndpoints.uploadPhoto, {
    file: await drawPicture(icon, { background, width: 400, height: 400 }),
  });
  const start = getAdenDate(server.clock.now());
  return advertiser.call(adEndpoints.create, {
    body: {
      ...ad,
      imageRef: image.id,
      target: productSearch ? await findProductPath(server, productSearch) : '/store',
      start,
      end: addDays(start, 90),
      pinDigest: advertiser.pinDigest,
    },
  });
}

async function reportPastViews(server: DevServer, people: People, adIds: string[]): Promise<void> {
  const viewers = Object.values(people).filter((person) => person !== people.subscriber);
  for (const [dayIndex, viewerCount] of DAILY_VIEWER_COUNTS.entries()) {
    const ageMs = (DAILY_VIEWER_COUNTS.length - 1 - dayIndex) * DAY_MS;
    await server.clock.runInPast(ageMs, () =>
      Promise.all(
        viewers.slice(0, viewerCount).map((viewer, viewerIndex) => {
          const clicked = viewerIndex === 0 && dayIndex % 2 === 0;
          const reports = adIds.map((adId) => ({ adId, clicked }));
          return viewer.call(adEndpoints.report, { body: { reports } });
        })
      )
    );
  }
}

export async function loadAds(server: DevServer, people: People): Promise<void> {
  const { operator } = people;
  const liveAdIds: string[] = [];
  await server.clock.runInPast((DAILY_VIEWER_COUNTS.length - 1) * DAY_MS, async () => {
    const rejectedAd = await submitAd(server, people, REJECTED_AD);
    await operator.call(adQueue.reject, {
      params: { id: rejectedAd.id },
      body: { reason: 'العنوان يدّعي ما لا يمكن التحقق منه' },
    });
    for (const sampleAd of LIVE_ADS) {
      const { id } = await submitAd(server, people, sampleAd);
      await operator.call(adQueue.approve, { params: { id } });
      liveAdIds.push(id);
    }
  });
  await reportPastViews(server, people, liveAdIds);
  await server.clock.runInPast(2 * HOUR_MS, () => submitAd(server, people, PENDING_AD));
}
