import { shopQueue } from '@qamariya/contracts/catalog';
import type { Language, LocalizedText } from '@qamariya/contracts/language';
import type { QueueQuery } from '@qamariya/contracts/queues';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { buildUserSearch, selectUserName } from '#modules/identity';
import {
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Executor, type Queue, requireRow, type RouteReply } from '#platform';
import { shops } from '#schema/catalog';
import { users } from '#schema/identity';

import { applyDecision } from './decide-shop';
import { matchesSearchText } from './search/conditions';
import { selectShops } from './shops';

const caseColumns: CaseColumns = {
  id: shops.id,
  createdAt: shops.appliedAt,
  isOpen: eq(shops.status, 'pending'),
};

const SUSPENDED_LABEL: LocalizedText = { en: 'Suspended', ar: 'موقوف' };

async function selectCases(
  executor: Executor,
  condition: SQL | undefined,
  query: QueueQuery,
  language: Language
): Promise<RouteReply<typeof shopQueue.list>['items']> {
  const rows = await executor
    .select({ shop: shops, ownerName: selectUserName(shops.ownerId, language) })
    .from(shops)
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(condition)
    .orderBy(buildCaseOrder(caseColumns, query))
    .limit(query.limit + 1);
  return rows.map(({ shop, ownerName }) => ({
    id: shop.id,
    title: shop.name,
    subtitle:
      shop.status === 'suspended' ? `${SUSPENDED_LABEL[language]} · ${ownerName}` : ownerName,
    status: shop.status === 'suspended' ? 'approved' : shop.status,
    reason: shop.reason,
    createdAt: shop.appliedAt,
  }));
}

/** Matches a page of cases by shop name and a page by owner. An OR across both could use no index. */
function buildSearchFilter(executor: Executor, query: QueueQuery, searchText: string): SQL {
  const selectIds = (search: SQL | undefined): SQLWrapper =>
    executor
      .select({ id: shops.id })
      .from(shops)
      .innerJoin(users, eq(users.id, shops.ownerId))
      .where(and(buildCaseFilter(caseColumns, query), search))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
  const idsByName = selectIds(matchesSearchText(shops.nameVector, searchText));
  const idsByOwner = selectIds(buildUserSearch(searchText));
  return sql`${shops.id} in (${idsByName} union ${idsByOwner})`;
}

export const queue: Queue = createQueue(shopQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const filter = query.q
      ? buildSearchFilter(db, query, query.q)
      : buildCaseFilter(caseColumns, query);
    const cases = await selectCases(db, filter, query, language);
    return buildPage(cases, query.limit, (shopCase) => shopCase.id);
  },

  async get({ db }, id, { language }) {
    const [cases, shopRows] = await Promise.all([
      selectCases(db, eq(shops.id, id), { state: 'open', limit: 1 }, language),
      selectShops(db, eq(shops.id, id), 'operator'),
    ]);
    return { ...requireRow(cases), details: requireRow(shopRows) };
  },

  async decide(tx, { status, ...decision }) {
    const action = status === 'approved' ? 'approve' : 'reject';
    return { subjectUserId: await applyDecision(tx, { ...decision, action }) };
  },
});
