import { sumBy } from '@qamariya/contracts/money';
import { DASHBOARD_DAY_COUNT, isOrderOpen, type ShopDashboard } from '@qamariya/contracts/orders';
import { addDays, getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import { and, count, desc, eq, gte, type SQL, sql } from 'drizzle-orm';

import { buildSum, type Context, type Database, requireRow } from '#platform';
import { products, shops } from '#schema/catalog';
import { orders } from '#schema/orders';
import { refunds } from '#schema/refunds';

import { EARNINGS } from './escrow';
import { IS_NOT_CANCELLED, IS_UNSETTLED } from './order-rows';
import { getTraderDebt } from './trader-debt';

const LISTED_PRODUCT_COUNT = 3;

const productColumns = {
  productId: products.id,
  title: products.title,
  photo: sql<string | null>`${products.photos} ->> 0`,
};
const earningsSum = sql`sum(${EARNINGS})`.mapWith(Number);

async function listEarnings(
  db: Database,
  isRecentSale: SQL | undefined,
  firstDate: string
): Promise<ShopDashboard['earnings']> {
  const settledDate = sql<string>`to_char(${orders.settledAt} at time zone 'Asia/Aden', 'YYYY-MM-DD')`;
  const rows = await db
    .select({ date: settledDate, amount: earningsSum })
    .from(orders)
    .where(isRecentSale)
    .groupBy(settledDate);
  return Array.from({ length: DASHBOARD_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    return rows.find((row) => row.date === date) ?? { date, amount: 0 };
  });
}

function listBestSellers(
  db: Database,
  isRecentSale: SQL | undefined
): Promise<ShopDashboard['bestSellers']> {
  const qty = sql`sum(line.qty)`.mapWith(Number);
  const amount = sql`sum(line.qty * line.price)`.mapWith(Number);
  return db
    .select({ ...productColumns, qty, amount })
    .from(orders)
    .crossJoin(
      sql`jsonb_to_recordset(${orders.items}) as line("productId" uuid, qty bigint, price bigint)`
    )
    .innerJoin(products, sql`${products.id} = line."productId"`)
    .where(isRecentSale)
    .groupBy(products.id)
    .orderBy(desc(qty), desc(amount))
    .limit(LISTED_PRODUCT_COUNT);
}

async function sumRefunds(db: Database, traderId: string, since: Date): Promise<number> {
  const rows = await db
    .select({ amount: buildSum(refunds.traderShare) })
    .from(refunds)
    .where(
      and(
        eq(refunds.traderId, traderId),
        gte(refunds.closedAt, since),
        eq(refunds.status, 'refunded')
      )
    );
  return requireRow(rows).amount;
}

async function summarizeUnsettledOrders(
  db: Database,
  traderId: string
): Promise<Pick<ShopDashboard, 'heldAmount' | 'orderCounts'>> {
  const rows = await db
    .select({ status: orders.status, orderCount: count(), amount: earningsSum })
    .from(orders)
    .where(and(eq(orders.traderId, traderId), IS_UNSETTLED))
    .groupBy(orders.status);
  return {
    heldAmount: sumBy(rows, (row) => row.amount),
    orderCounts: Object.fromEntries(
      rows.filter(isOrderOpen).map((row) => [row.status, row.orderCount])
    ),
  };
}

async function summarizeStock(
  db: Database,
  traderId: string
): Promise<Pick<ShopDashboard, 'productCount' | 'lowStockCount' | 'lowStock'>> {
  const shopId = db.select({ id: shops.id }).from(shops).where(eq(shops.ownerId, traderId));
  const isListed = and(eq(products.shopId, shopId), products.active);
  const lowestStock = sql`coalesce((select min((option ->> 'stock')::bigint)
    from jsonb_array_elements(${products.options}) option), ${products.stock})`.mapWith(Number);
  const [productCount, lowStockCount, lowStock] = await Promise.all([
    db.$count(products, isListed),
    db.$count(products, and(isListed, products.isLowInStock)),
    db
      .select({ ...productColumns, stock: lowestStock })
      .from(products)
      .where(and(isListed, products.isLowInStock))
      .orderBy(lowestStock, products.id)
      .limit(LISTED_PRODUCT_COUNT),
  ]);
  return { productCount, lowStockCount, lowStock };
}

export async function getDashboard(
  { db, clock }: Context,
  traderId: string
): Promise<ShopDashboard> {
  const firstDate = addDays(getAdenDate(clock.now()), 1 - DASHBOARD_DAY_COUNT);
  const periodStart = getAdenDayStart(firstDate);
  const isRecentSale = and(
    eq(orders.traderId, traderId),
    IS_NOT_CANCELLED,
    gte(orders.settledAt, periodStart)
  );
  const [earnings, bestSellers, refundedAmount, debt, unsettledOrders, stock] = await Promise.all([
    listEarnings(db, isRecentSale, firstDate),
    listBestSellers(db, isRecentSale),
    sumRefunds(db, traderId, periodStart),
    getTraderDebt(db, traderId),
    summarizeUnsettledOrders(db, traderId),
    summarizeStock(db, traderId),
  ]);
  return { earnings, bestSellers, refundedAmount, debt, ...unsettledOrders, ...stock };
}
