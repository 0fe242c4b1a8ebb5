import { SHOP_TRANSITIONS, type ShopAction, shopQueue } from '@qamariya/contracts/catalog';
import type { Language, LocalizedText } from '@qamariya/contracts/language';
import type { QueueQuery } from '@qamariya/contracts/queues';
import { getNextState } from '@qamariya/contracts/state-machine';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { buildUserSearch, grantRole, selectUserName } from '#modules/identity';
import { appendReason, sendNotice } from '#modules/notices';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import {
  buildPage,
  type Context,
  type Executor,
  type Queue,
  requireRow,
  type RouteReply,
  type Transaction,
} from '#platform';
import { shops } from '#schema/catalog';
import { users } from '#schema/identity';

import { matchesSearchText } from './search/conditions';
import { runCatalogEdit } from './search/search-cache';
import { selectShops, type ShopRow } from './shops';

interface ShopDecision {
  id: string;
  operatorId: string;
  action: Exclude<ShopAction, 'reapply' | 'edit'>;
  reason: string | null;
}

const DECISION_NOTICES: Record<ShopDecision['action'], (reason: string | null) => LocalizedText> = {
  approve: () => ({
    en: 'Your shop is approved. Add your first product',
    ar: 'تمت الموافقة على متجرك. أضف أول منتجاتك',
  }),
  reject: (reason) =>
    appendReason(
      { en: 'Your shop application was not approved', ar: 'لم تتم الموافقة على طلب متجرك' },
      reason
    ),
  suspend: (reason) =>
    appendReason(
      {
        en: 'Your shop is suspended. You can still finish its open orders. Reason',
        ar: 'أُوقف متجرك، ويمكنك إكمال طلباته المفتوحة. السبب',
      },
      reason
    ),
  reinstate: () => ({ en: 'Your shop is no longer suspended', ar: 'رُفع الإيقاف عن متجرك' }),
};

const SUSPENSION_SUMMARIES = {
  suspend: { en: 'Shop suspended', ar: 'إيقاف متجر' },
  reinstate: { en: 'Shop reinstated', ar: 'رفع الإيقاف عن متجر' },
};

/** Applies an operator's action, notifies the owner and returns the owner's id. */
async function applyDecision(tx: Transaction, decision: ShopDecision): Promise<string> {
  const { id, action, reason } = decision;
  const { ownerId, status: from } = requireRow(
    await tx.select().from(shops).where(eq(shops.id, id)).for('no key update')
  );
  const decidesApplication = action === 'approve' || action === 'reject';
  assertCanDecide(decision, {
    isOpen: !decidesApplication || from === 'pending',
    involvedUserIds: [ownerId],
  });

  const status = getNextState(SHOP_TRANSITIONS, { from, action, actor: 'operator' });
  await tx
    .update(shops)
    .set({ status, reason: status === 'approved' ? null : reason })
    .where(eq(shops.id, id));
  if (status === 'approved') grantRole(tx, ownerId, 'trader');
  sendNotice(tx, {
    userId: ownerId,
    kind: 'shop',
    text: DECISION_NOTICES[action](reason),
    path: action === 'reject' ? '/shop/apply' : '/shop',
  });
  return ownerId;
}

export function changeSuspension(
  context: Context,
  decision: ShopDecision & { action: keyof typeof SUSPENSION_SUMMARIES }
): Promise<ShopRow> {
  return runCatalogEdit(context, async (tx) => {
    const ownerId = await applyDecision(tx, decision);
    recordAudit(tx, {
      operatorId: decision.operatorId,
      action: `shops.${decision.action}`,
      summary: SUSPENSION_SUMMARIES[decision.action],
      subjectUserId: ownerId,
      refId: decision.id,
      detail: decision.reason ?? undefined,
    });
    return requireRow(await selectShops(tx, eq(shops.id, decision.id), 'operator'));
  });
}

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
