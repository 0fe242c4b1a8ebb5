import { addressEndpoints, orderEndpoints } from '@qamariya/contracts/orders';
import { HOUR_MS } from '@qamariya/contracts/time';

import type { DevServer } from '../dev-server';
import { createSampleOrder } from './order-steps';
import type { People } from './people';

const ADDRESSES = [
  { owner: 'regular', governorate: 'YE-SA', district: 'حدة', landmark: 'خلف مكتب البريد' },
  {
    owner: 'regular',
    governorate: 'YE-IB',
    district: 'المشنة',
    landmark: 'جوار مدرسة النهضة، بيت الوالد',
  },
  {
    owner: 'advertiser',
    governorate: 'YE-SA',
    district: 'السبعين',
    landmark: 'شارع الخمسين، عمارة النور',
  },
  { owner: 'unverified', governorate: 'YE-SA', district: 'شعوب', landmark: 'أمام صيدلية الأمل' },
] as const;

/** Oldest first. */
const CANCELLED_ORDERS = [
  {
    ageHours: 30,
    payMethod: 'wallet',
    quantities: { 4: 1 },
    cancelledBy: 'trader',
    reason: 'نفدت صناديق التغليف، وتصلنا دفعة جديدة الأسبوع القادم',
  },
  {
    ageHours: 26,
    payMethod: 'cod',
    quantities: { 2: 2 },
    cancelledBy: 'regular',
    reason: undefined,
  },
] as const;

const OPEN_ORDERS = [
  {
    buyer: 'regular',
    ageHours: 3,
    status: 'accepted',
    payMethod: 'cod',
    quantities: { 5: 2, 7: 1 },
  },
  { buyer: 'regular', ageHours: 1.2, status: 'ready', payMethod: 'wallet', quantities: { 1: 1 } },
  {
    buyer: 'advertiser',
    ageHours: 0.7,
    status: 'placed',
    payMethod: 'cod',
    quantities: { 0: 2 },
    note: 'أرجو تغليفها كهدية',
  },
  { buyer: 'regular', ageHours: 0.2, status: 'placed', payMethod: 'wallet', quantities: { 5: 3 } },
] as const;

export async function loadOrders(server: DevServer, people: People): Promise<void> {
  const { regular, trader, courier } = people;
  for (const { owner, ...address } of ADDRESSES)
    await people[owner].call(addressEndpoints.create, {
      body: { ...address, phone: people[owner].phone },
    });

  for (const { cancelledBy, reason, ...sample } of CANCELLED_ORDERS) {
    const { id } = await createSampleOrder(server, {
      ...sample,
      status: 'placed',
      buyer: regular,
      trader,
      courier,
    });
    await server.clock.runInPast((sample.ageHours - 0.5) * HOUR_MS, () =>
      people[cancelledBy].call(orderEndpoints.update, {
        params: { id },
        body: { status: 'cancelled', reason },
      })
    );
  }
  for (const sample of OPEN_ORDERS)
    await createSampleOrder(server, { ...sample, buyer: people[sample.buyer], trader, courier });
}
