import { mediaEndpoints } from '@qamariya/contracts/media';
import { refundEndpoints, refundQueue } from '@qamariya/contracts/refunds';
import { HOUR_MS } from '@qamariya/contracts/time';

import type { DevServer } from '../dev-server';
import { drawPicture } from '../pictures';
import { createSampleOrder } from './order-steps';
import type { People } from './people';

interface SampleRefund {
  ageHours: number;
  quantities: Record<number, number>;
  reason: string;
  icon?: string;
  objection?: string;
  paidBy?: 'trader' | 'operator';
}

/** Oldest first. The later sales repay the debt of the first, so the test trader owes nothing. */
const REFUNDS: SampleRefund[] = [
  {
    ageHours: 150,
    quantities: { 7: 2 },
    reason: 'وصل أحد الكيسين مفتوحاً',
    objection: 'خرج الطلب من المحل مغلقاً',
    paidBy: 'operator',
  },
  {
    ageHours: 100,
    quantities: { 2: 2, 5: 1 },
    reason: 'غطاء العلبة غير محكم وتسرّب بعض العسل',
    icon: 'honey-pot',
    paidBy: 'trader',
  },
  {
    ageHours: 40,
    quantities: { 6: 1 },
    reason: 'طلبت البن حبوباً ووصلني مطحوناً',
    icon: 'hot-beverage',
    objection: 'أرسلنا حبوباً كما في الطلب، ولا نبيع هذا الصنف مطحوناً',
  },
  { ageHours: 9, quantities: { 1: 2 }, reason: 'وصلت إحدى العلبتين مكسورة', icon: 'jar' },
];

async function answerRefund(
  { trader, operator }: People,
  id: string,
  { objection, paidBy }: SampleRefund
): Promise<void> {
  const params = { id };
  if (objection)
    await trader.call(refundEndpoints.dispute, { params, body: { reason: objection } });
  if (paidBy === 'trader')
    await trader.call(refundEndpoints.agree, { params, body: { pinDigest: trader.pinDigest } });
  if (paidBy === 'operator')
    await operator.call(refundQueue.approve, {
      params,
      body: { reason: 'أكّد المندوب ما ذكره المشتري' },
    });
}

export async function loadRefunds(server: DevServer, people: People): Promise<void> {
  const { regular: buyer, trader, courier } = people;
  for (const sample of REFUNDS) {
    const { ageHours, quantities, reason, icon } = sample;
    const order = await createSampleOrder(server, {
      buyer,
      trader,
      courier,
      ageHours,
      quantities,
      status: 'delivered',
      payMethod: 'wallet',
    });
    const photo =
      icon &&
      (await buyer.call(mediaEndpoints.uploadDocument, {
        file: await drawPicture(icon, { background: '#E9EDEC', width: 540, height: 540 }),
      }));
    const body = {
      items: order.items.slice(0, 1).map((line) => ({ ...line, qty: 1 })),
      reason,
      photos: photo ? [photo.id] : [],
    };

    const { id } = await server.clock.runInPast((ageHours - 4) * HOUR_MS, () =>
      buyer.call(refundEndpoints.create, { params: { id: order.id }, body })
    );
    await server.clock.runInPast((ageHours - 7) * HOUR_MS, () => answerRefund(people, id, sample));
  }
}
