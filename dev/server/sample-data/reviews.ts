import { shopQueue } from '@qamariya/contracts/catalog';
import { addressEndpoints } from '@qamariya/contracts/orders';
import { reportEndpoints, reviewEndpoints } from '@qamariya/contracts/reviews';
import { HOUR_MS } from '@qamariya/contracts/time';
import { requireRow } from '@qamariya/server/platform';

import { createAccount, type DevAccount, findAccount } from '../accounts';
import type { DevServer } from '../dev-server';
import { createSampleOrder } from './order-steps';
import type { People } from './people';

const REVIEWER_NAMES = ['ريم عبدالملك السنيدار', 'ماجد حمود القدسي', 'إلهام صادق المخلافي'];

interface ReviewedOrder {
  shopName: string;
  /** The stars and text for each ordered product, by its index in `SampleOrder.quantities`. */
  reviews: Record<number, [rating: number, text?: string]>;
  /** The trader's reply to the first review. */
  reply?: string;
}

/** One list for each reviewer, oldest first. */
const REVIEWED_ORDERS: ReviewedOrder[][] = [
  [
    {
      shopName: 'أزياء باب اليمن',
      reviews: {
        0: [5, 'التطريز أجمل من الصورة.'],
        1: [4, 'القماش ثقيل ودافئ، والمقاس أكبر قليلاً.'],
        2: [5],
        3: [4],
      },
      reply: 'تلبسينه بالعافية.',
    },
    {
      shopName: 'بيت العائلة',
      reviews: {
        0: [4, 'وصل سليماً ومغلفاً بعناية.'],
        1: [5, 'جودة ممتازة وسعر أقل من السوق.'],
        2: [5],
        3: [4],
        4: [5],
      },
    },
    {
      shopName: 'مناحل الوادي',
      reviews: {
        0: [5, 'عسل أصلي وطعمه لا يُعلى عليه. سأطلبه مرة ثانية.'],
        1: [4],
        5: [5, 'رائحته تملأ البيت.'],
      },
      reply: 'بالهناء والشفاء، وشكراً على ثقتك.',
    },
  ],
  [
    {
      shopName: 'سبأ للإلكترونيات',
      reviews: {
        0: [3, 'الصوت جيد، لكن البطارية أقل من المكتوب.'],
        1: [5],
        2: [5],
        3: [4],
        4: [5, 'ينفع جداً وقت انقطاع الكهرباء.'],
      },
      reply: 'نعتذر منك. الضمان سارٍ ويمكنك استبدالها.',
    },
    {
      shopName: 'مناحل الوادي',
      reviews: { 0: [5, 'وصل في اليوم نفسه والتغليف محكم.'], 1: [5], 5: [4] },
    },
  ],
  [
    { shopName: 'سبأ للإلكترونيات', reviews: { 0: [5, 'خفيفة ومريحة، وتستاهل سعرها.'], 1: [4] } },
    {
      shopName: 'مناحل الوادي',
      reviews: {
        0: [4, 'ممتاز، وسعره مرتفع قليلاً.'],
        7: [2, 'عندي أرخص منه، تواصلوا معي على الخاص.'],
      },
    },
  ],
];

async function createReviewer(
  server: DevServer,
  fullName: string | undefined
): Promise<DevAccount> {
  const reviewer = await createAccount(server, { fullName, balances: { YER: 400_000 } });
  await reviewer.call(addressEndpoints.create, {
    body: {
      governorate: 'YE-SA',
      district: 'الثورة',
      landmark: 'جوار حديقة الثورة',
      phone: reviewer.phone,
    },
  });
  return reviewer;
}

async function findTrader(
  server: DevServer,
  { operator }: People,
  shopName: string
): Promise<DevAccount> {
  const { items } = await operator.call(shopQueue.list, {
    query: { state: 'decided', q: shopName },
  });
  const { details } = await operator.call(shopQueue.get, { params: { id: requireRow(items).id } });
  const trader = await findAccount(server, details.phone);
  if (!trader) throw new Error(`No account has the phone number of the shop "${shopName}"`);
  return trader;
}

async function loadReviewedOrder(
  server: DevServer,
  people: People,
  {
    shopName,
    reviews,
    reply,
    buyer,
    ageHours,
  }: ReviewedOrder & { buyer: DevAccount; ageHours: number }
): Promise<void> {
  const trader = await findTrader(server, people, shopName);
  const order = await createSampleOrder(server, {
    buyer,
    trader,
    courier: people.courier,
    ageHours,
    status: 'delivered',
    payMethod: 'wallet',
    quantities: Object.fromEntries(Object.keys(reviews).map((index) => [index, 1])),
  });
  const items = order.items.map(({ productId }, index) => {
    const [rating, text] = Object.values(reviews)[index] ?? [5];
    return { productId, rating, text };
  });

  await server.clock.runInPast((ageHours - 6) * HOUR_MS, async () => {
    await buyer.call(reviewEndpoints.save, {
      params: { id: order.id },
      body: { items: items.toReversed() },
    });
    const { id } = requireRow((await trader.call(reviewEndpoints.listReceived)).items);
    if (reply) await trader.call(reviewEndpoints.reply, { params: { id }, body: { text: reply } });
  });
}

async function loadReports({ trader, regular }: People): Promise<void> {
  const { items } = await trader.call(reviewEndpoints.listReceived);
  const spamReview = requireRow(items.filter(({ rating }) => rating === 2));
  await trader.call(reportEndpoints.create, {
    body: {
      target: 'review',
      targetId: spamReview.id,
      cause: 'spam',
      note: 'هذه دعاية لبائع آخر وليست تقييماً.',
    },
  });
  await regular.call(reportEndpoints.create, {
    body: {
      target: 'product',
      targetId: spamReview.productId,
      cause: 'misleading',
      note: 'الصورة لا تشبه المنتج المكتوب في العنوان.',
    },
  });
}

export async function loadReviews(server: DevServer, people: People): Promise<void> {
  let ageHours = 300;
  for (const [index, orders] of REVIEWED_ORDERS.entries()) {
    const buyer = await server.clock.runInPast((ageHours + 1) * HOUR_MS, () =>
      createReviewer(server, REVIEWER_NAMES[index])
    );
    for (const order of orders) {
      await loadReviewedOrder(server, people, { ...order, buyer, ageHours });
      ageHours -= 31;
    }
  }
  await server.clock.runInPast(3 * HOUR_MS, () => loadReports(people));
}
