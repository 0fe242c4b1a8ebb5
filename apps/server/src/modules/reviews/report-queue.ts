import type { Language, LocalizedText } from '@qamariya/contracts/language';
import type { QueueQuery } from '@qamariya/contracts/queues';
import { REPORT_CAUSE_NAMES, reportQueue, type ReportTarget } from '@qamariya/contracts/reviews';
import { and, eq, type SQL } from 'drizzle-orm';

import { buildProductSearch } from '#modules/catalog';
import { selectUserName } from '#modules/identity';
import {
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Executor, type Queue, requireRow, type RouteReply } from '#platform';
import { products, shops } from '#schema/catalog';
import { reports, reviews } from '#schema/reviews';

import { decideReport } from './decide-report';
import { selectReviews } from './list-reviews';

const TARGET_NAMES: Record<ReportTarget, LocalizedText> = {
  product: { en: 'Product', ar: 'منتج' },
  review: { en: 'Review', ar: 'تقييم' },
};

const caseColumns: CaseColumns = {
  id: reports.id,
  createdAt: reports.createdAt,
  isOpen: eq(reports.status, 'pending'),
};

async function selectCases(
  executor: Executor,
  condition: SQL | undefined,
  query: QueueQuery,
  language: Language
): Promise<RouteReply<typeof reportQueue.list>['items']> {
  const rows = await executor
    .select({ report: reports, title: products.title })
    .from(reports)
    .innerJoin(products, eq(products.id, reports.productId))
    .where(condition)
    .orderBy(buildCaseOrder(caseColumns, query))
    .limit(query.limit + 1);
  return rows.map(({ report: { id, target, cause, status, reason, createdAt }, title }) => ({
    id,
    title,
    subtitle: `${TARGET_NAMES[target][language]} · ${REPORT_CAUSE_NAMES[cause][language]}`,
    status,
    reason,
    createdAt,
  }));
}

async function getDetails(
  executor: Executor,
  id: string,
  language: Language
): Promise<RouteReply<typeof reportQueue.get>['details']> {
  const { report, ...details } = requireRow(
    await executor
      .select({
        report: reports,
        reporterName: selectUserName(reports.reporterId, language),
        shopId: shops.id,
        shopName: shops.name,
        product: {
          description: products.description,
          price: products.price,
          photos: products.photos,
        },
      })
      .from(reports)
      .innerJoin(products, eq(products.id, reports.productId))
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(eq(reports.id, id))
  );
  const [review] = await selectReviews(executor, eq(reviews.id, report.targetId), {
    limit: 1,
    language,
  });
  return {
    ...details,
    note: report.note,
    review: review ? { ...review, text: report.reportedText } : null,
  };
}

export const queue: Queue = createQueue(reportQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const search = query.q ? buildProductSearch(reports.productId, query.q) : undefined;
    const cases = await selectCases(
      db,
      and(buildCaseFilter(caseColumns, query), search),
      query,
      language
    );
    return buildPage(cases, query.limit, (reportCase) => reportCase.id);
  },

  async get({ db }, id, { language }) {
    const [cases, details] = await Promise.all([
      selectCases(db, eq(reports.id, id), { state: 'open', limit: 1 }, language),
      getDetails(db, id, language),
    ]);
    return { ...requireRow(cases), details };
  },

  decide: decideReport,
});
