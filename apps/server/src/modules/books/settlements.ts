import { ACCOUNT_NAMES, type booksEndpoints, type Settlement } from '@qamariya/contracts/books';
import { type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import { and, desc, eq, isNull, lt } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { postEntries, runIdempotent } from '#modules/ledger';
import {
  buildPage,
  createId,
  type Executor,
  requireRow,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { settlements } from '#schema/books';
import { branches } from '#schema/branches';
import { partners } from '#schema/partners';

type RecordSettlement = typeof booksEndpoints.recordSettlement;
type ListSettlements = typeof booksEndpoints.listSettlements;

const DIRECTION_LABELS: Record<Settlement['direction'], LocalizedText> = {
  paid: { en: 'Paid from the treasury to', ar: 'دفع من الخزينة إلى' },
  received: { en: 'Received in the treasury from', ar: 'قبض في الخزينة من' },
};

/** Returns no row when `ownerId` is not an owner of `account`. */
async function selectCounterparty(
  executor: Executor,
  { account, ownerId }: Pick<Settlement, 'account' | 'ownerId'>
): Promise<{ name: LocalizedText }[]> {
  if (account === 'billers') return ownerId === null ? [{ name: ACCOUNT_NAMES.billers }] : [];
  if (ownerId === null) return [];
  const owners = account === 'partner' ? partners : branches;
  return executor.select({ name: owners.name }).from(owners).where(eq(owners.id, ownerId));
}

export function recordSettlement(
  request: RouteRequest<RecordSettlement>
): Promise<RouteReply<RecordSettlement>> {
  const { account, ownerId, direction, amount, currency, reference } = request.body;

  return runIdempotent(request, {
    load: (tx) => selectCounterparty(tx, request.body),
    execute(tx, operator, ownerRows) {
      const { name } = requireRow(ownerRows);
      const settlement = { ...request.body, id: createId(), createdAt: tx.now };
      const paidAmount = direction === 'paid' ? amount : -amount;

      tx.deferInsert(settlements, [settlement]);
      postEntries(tx, {
        kind: 'settlement',
        refId: settlement.id,
        currency,
        entries: [
          { account, ownerId: ownerId ?? undefined, amount: -paidAmount },
          { account: 'treasury', amount: paidAmount },
        ],
      });
      recordAudit(tx, {
        operatorId: operator.id,
        action: 'books.settlement',
        summary: localizeText(
          (language) =>
            `${DIRECTION_LABELS[direction][language]} ${name[language]}: ${formatMoney(amount, currency, language)}`
        ),
        refId: settlement.id,
        detail: reference,
      });
      return settlement;
    },
  });
}

export async function listSettlements({
  context,
  query: { ownerId, cursor, limit },
}: RouteRequest<ListSettlements>): Promise<RouteReply<ListSettlements>> {
  const matchesOwner = ownerId ? eq(settlements.ownerId, ownerId) : isNull(settlements.ownerId);
  const rows = await context.db
    .select()
    .from(settlements)
    .where(and(matchesOwner, cursor ? lt(settlements.id, cursor) : undefined))
    .orderBy(desc(settlements.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => row.id);
}
