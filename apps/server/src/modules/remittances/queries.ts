import { commonRefusals, type Page } from '@qamariya/contracts/http';
import type { RecentReceiver, remittanceEndpoints } from '@qamariya/contracts/remittances';
import { and, desc, eq, lt, ne, not } from 'drizzle-orm';

import { selectBranchName } from '#modules/branches';
import { getUser, selectUserName } from '#modules/identity';
import { buildPage, buildSinglePage, requireRow, type RouteRequest } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { type CustomerView, presentToReceiver, presentToSender } from './present-remittance';
import { buildFormerHolderFilter } from './receiver-filter';

type Endpoints = typeof remittanceEndpoints;

const RECENT_REMITTANCE_COUNT = 50;
const RECENT_RECEIVER_COUNT = 4;

export async function getRemittance({
  context,
  session,
  params,
  language,
}: RouteRequest<Endpoints['get' | 'cancel']>): Promise<CustomerView> {
  const { db } = context;
  const { remittance, collectorName, payoutBranchName, isForFormerHolder } = requireRow(
    await db
      .select({
        remittance: remittances,
        collectorName: selectUserName(remittances.collectorId, language),
        payoutBranchName: selectBranchName(remittances.payoutBranchId, language),
        isForFormerHolder: buildFormerHolderFilter(session.userId),
      })
      .from(remittances)
      .where(eq(remittances.id, params.id))
  );

  if (remittance.senderId === session.userId) {
    return {
      ...(await presentToSender(db, remittance, language)),
      collectorName,
      payoutBranchName,
    };
  }

  const user = await getUser(db, session.userId);
  const isReceiver =
    remittance.collectorId === null
      ? remittance.receiverPhone === user.phone && !isForFormerHolder
      : remittance.collectorId === user.id;
  if (!isReceiver) throw commonRefusals.notFound();
  return { ...(await presentToReceiver(db, remittance, language)), payoutBranchName };
}

export async function listIncoming({
  context,
  session,
  query,
  language,
}: RouteRequest<Endpoints['listIncoming']>): Promise<Page<CustomerView>> {
  const { db } = context;
  const { phone } = await getUser(db, session.userId);
  const rows = await db
    .select()
    .from(remittances)
    .where(
      and(
        eq(remittances.receiverPhone, phone),
        eq(remittances.status, 'available'),
        not(remittanceFilters.outbound),
        query.cursor ? lt(remittances.id, query.cursor) : undefined
      )
    )
    .orderBy(desc(remittances.id))
    .limit(query.limit + 1);
  const items = await Promise.all(rows.map((row) => presentToReceiver(db, row, language)));
  return buildPage(items, query.limit, (item) => item.id);
}

export async function listRecentReceivers({
  context,
  session,
}: RouteRequest<Endpoints['listRecentReceivers']>): Promise<Page<RecentReceiver>> {
  const { receiverName, receiverPhone, country, partnerId, currency } = remittances;
  const rows = await context.db
    .select({ receiverName, receiverPhone, country, partnerId, currency })
    .from(remittances)
    .where(and(eq(remittances.senderId, session.userId), ne(receiverPhone, '')))
    .orderBy(desc(remittances.createdAt))
    .limit(RECENT_REMITTANCE_COUNT);
  const latestPerPhone = rows.filter(
    (row, index) => rows.findIndex((other) => other.receiverPhone === row.receiverPhone) === index
  );
  return buildSinglePage(latestPerPhone.slice(0, RECENT_RECEIVER_COUNT));
}
