import type { Page } from '@qamariya/contracts/http';
import type { inboundEndpoints } from '@qamariya/contracts/partner-network';
import { queueRefusals } from '@qamariya/contracts/queues';
import { remittanceRefusals } from '@qamariya/contracts/remittances';
import { and, desc, lt } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { getUser } from '#modules/identity';
import {
  lockRemittance,
  type OperatorView,
  presentToOperator,
  recordInboundRemittance,
  refundRemittance,
  remittanceFilters,
} from '#modules/remittances';
import { buildPage, type RouteRequest, runTransaction } from '#platform';
import { remittances } from '#schema/remittances';

import { buildRemittanceSearch } from './search';

type Endpoints = typeof inboundEndpoints;

export async function listInbound({
  context: { db },
  query,
  language,
}: RouteRequest<Endpoints['list']>): Promise<Page<OperatorView>> {
  const rows = await db
    .select()
    .from(remittances)
    .where(
      and(
        remittanceFilters.inbound,
        buildRemittanceSearch(query.q),
        query.cursor ? lt(remittances.id, query.cursor) : undefined
      )
    )
    .orderBy(desc(remittances.id))
    .limit(query.limit + 1);
  const items = await Promise.all(rows.map((row) => presentToOperator(db, row, language)));
  return buildPage(items, query.limit, ({ id }) => id);
}

export function createInbound({
  context,
  session,
  body,
  language,
}: RouteRequest<Endpoints['create']>): Promise<OperatorView> {
  return runTransaction(context, async (tx) => {
    const operator = await getUser(tx, session.userId);
    if (operator.phone === body.receiverPhone) throw queueRefusals.ownCase();

    const { remittance, isNew } = await recordInboundRemittance(tx, body.partnerId, body, {
      replacesReturned: true,
    });
    if (remittance.status === 'cancelled') throw remittanceRefusals.alreadyCancelled();
    if (isNew) {
      recordAudit(tx, {
        operatorId: operator.id,
        action: 'inbound-remittances.create',
        summary: { en: 'Recorded an inbound remittance', ar: 'تسجيل حوالة واردة' },
        refId: remittance.id,
        detail: remittance.trackingCode,
      });
    }
    return presentToOperator(tx, remittance, language);
  });
}

export function returnInbound({
  context,
  session,
  params,
  body,
  language,
}: RouteRequest<Endpoints['cancel']>): Promise<OperatorView> {
  return runTransaction(context, async (tx) => {
    const remittance = await lockRemittance(tx, params.id, remittanceFilters.inbound);
    const refunded = await refundRemittance(tx, remittance, {
      action: 'cancel',
      actor: 'operator',
      reason: body.reason,
    });
    recordAudit(tx, {
      operatorId: session.userId,
      action: 'inbound-remittances.cancel',
      summary: { en: 'Returned an inbound remittance', ar: 'إرجاع حوالة واردة' },
      refId: refunded.id,
      detail: refunded.trackingCode,
    });
    return presentToOperator(tx, refunded, language);
  });
}
