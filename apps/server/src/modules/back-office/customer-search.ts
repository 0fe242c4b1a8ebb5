import type { customerEndpoints, CustomerSummary } from '@qamariya/contracts/customers';
import type { Page } from '@qamariya/contracts/http';
import { normalizeTrackingCode } from '@qamariya/contracts/text';
import { and, desc, eq, isNull, lt, or } from 'drizzle-orm';

import { buildUserSearch, hasRole, matchesPhone } from '#modules/identity';
import { buildPage, buildSinglePage, type Database, type RouteRequest } from '#platform';
import { users } from '#schema/identity';
import { remittances } from '#schema/remittances';

export const profileColumns = {
  id: users.id,
  phone: users.phone,
  fullName: users.fullName,
  roles: users.roles,
  kycStatus: users.kycStatus,
};

async function listRemittanceParties(db: Database, searchText: string): Promise<CustomerSummary[]> {
  const rows = await db
    .select({ profile: profileColumns, senderId: remittances.senderId })
    .from(remittances)
    .innerJoin(
      users,
      or(
        eq(users.id, remittances.senderId),
        eq(users.id, remittances.collectorId),
        matchesPhone(remittances.receiverPhone)
      )
    )
    .where(
      and(eq(remittances.trackingCode, normalizeTrackingCode(searchText)), isNull(users.closedAt))
    )
    .orderBy(users.id);
  return rows.map(({ profile, senderId }) => ({
    ...profile,
    remittanceParty: profile.id === senderId ? 'sender' : 'receiver',
  }));
}

export async function searchCustomers({
  context: { db },
  query: { q = '', role, cursor, limit },
}: RouteRequest<typeof customerEndpoints.list>): Promise<Page<CustomerSummary>> {
  const parties = await listRemittanceParties(db, q);
  if (parties.length > 0) return buildSinglePage(parties);

  const rows = await db
    .select(profileColumns)
    .from(users)
    .where(
      and(
        isNull(users.closedAt),
        buildUserSearch(q),
        role ? hasRole(role) : undefined,
        cursor ? lt(users.id, cursor) : undefined
      )
    )
    .orderBy(desc(users.id))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ id }) => id);
}
