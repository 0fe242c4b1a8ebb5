import { jobEndpoints } from '@qamariya/contracts/delivery';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { type Order, orderEndpoints } from '@qamariya/contracts/orders';
import {
  addDays,
  addMilliseconds,
  getAdenDate,
  getAdenDayStart,
  HOUR_MS,
} from '@qamariya/contracts/time';

import type { DevServer } from '../../dev-server';
import { drawPicture } from '../../pictures';
import { createSampleOrder, type SampleOrder } from '../order-steps';
import type { People } from '../people';

const FOLLOW_UP_HOURS = 2;

interface OpenJob extends Omit<SampleOrder, 'buyer' | 'trader' | 'courier'> {
  buyer: keyof People;
  /** Runs `FOLLOW_UP_HOURS` after the checkout. */
  followUp?: (people: People, order: Order) => Promise<unknown>;
}

function reportRefusal({ courier }: People, { id }: Order): Promise<unknown> {
  return courier.call(jobEndpoints.reportAttempt, {
    params: { id },
    body: { reason: 'refused', note: 'قالت إنها طلبته بالخطأ' },
  });
}

function postponeUntilTomorrow({ courier }: People, { id }: Order): Promise<unknown> {
  const tomorrow = getAdenDayStart(addDays(getAdenDate(new Date()), 1));
  const nextAttemptAt = addMilliseconds(tomorrow, 17 * HOUR_MS).toISOString();
  return courier.call(jobEndpoints.reportAttempt, {
    params: { id },
    body: { reason: 'unreachable', note: 'اتصلت ثلاث مرات', nextAttemptAt },
  });
}

async function submitPhoto({ courier }: People, { id }: Order): Promise<unknown> {
  const file = await drawPicture('package', { background: '#F0E4D8', width: 640, height: 400 });
  const photo = await courier.call(mediaEndpoints.uploadDocument, { file });
  return courier.call(jobEndpoints.submitProof, { params: { id }, body: { photoRef: photo.id } });
}

function deliverWithShortfall({ courier }: People, { id, total }: Order): Promise<unknown> {
  return courier.call(jobEndpoints.reportCashDelivery, {
    params: { id },
    body: { codCollected: total - 2000 },
  });
}

async function deliverAfterCancellation(
  { courier, operator }: People,
  { id, total }: Order
): Promise<unknown> {
  await operator.call(orderEndpoints.update, {
    params: { id },
    body: { status: 'cancelled', reason: 'تعذّر الوصول إلى المندوب' },
  });
  return courier.call(jobEndpoints.reportCashDelivery, {
    params: { id },
    body: { codCollected: total },
  });
}

function declineJob({ courier }: People, { id }: Order): Promise<unknown> {
  return courier.call(jobEndpoints.decline, { params: { id } });
}

/** Oldest first. */
const OPEN_JOBS: OpenJob[] = [
  {
    ageHours: 28,
    buyer: 'unverified',
    status: 'picked_up',
    payMethod: 'cod',
    quantities: { 4: 1 },
    followUp: reportRefusal,
  },
  {
    ageHours: 4.8,
    buyer: 'advertiser',
    status: 'picked_up',
    payMethod: 'cod',
    quantities: { 5: 1 },
    followUp: deliverAfterCancellation,
  },
  {
    ageHours: 3.8,
    buyer: 'unverified',
    status: 'picked_up',
    payMethod: 'cod',
    quantities: { 6: 1 },
    followUp: deliverWithShortfall,
  },
  {
    ageHours: 3.4,
    buyer: 'regular',
    status: 'picked_up',
    payMethod: 'wallet',
    quantities: { 7: 3 },
    followUp: postponeUntilTomorrow,
  },
  {
    ageHours: 2.6,
    buyer: 'regular',
    status: 'picked_up',
    payMethod: 'wallet',
    quantities: { 3: 2 },
    followUp: submitPhoto,
  },
  {
    ageHours: 2.2,
    buyer: 'advertiser',
    status: 'ready',
    payMethod: 'cod',
    quantities: { 2: 2 },
    followUp: declineJob,
  },
  {
    ageHours: 1.7,
    buyer: 'unverified',
    status: 'picked_up',
    payMethod: 'cod',
    quantities: { 6: 2 },
  },
  {
    ageHours: 1,
    buyer: 'advertiser',
    status: 'ready',
    payMethod: 'cod',
    quantities: { 5: 1 },
    note: 'اتصل قبل الوصول',
  },
];

export async function loadOpenJobs(server: DevServer, people: People): Promise<void> {
  const { trader, courier } = people;
  for (const { followUp, ...sample } of OPEN_JOBS) {
    const order = await createSampleOrder(server, {
      ...sample,
      buyer: people[sample.buyer],
      trader,
      courier,
    });
    if (followUp)
      await server.clock.runInPast((sample.ageHours - FOLLOW_UP_HOURS) * HOUR_MS, () =>
        followUp(people, order)
      );
  }
}
