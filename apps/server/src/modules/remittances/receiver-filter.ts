import { isSameName, isShortenedName } from '@qamariya/contracts/text';
import { and, eq, lt, notInArray, type SQL, sql } from 'drizzle-orm';

import type { DataSubject, Executor } from '#platform';
import { users } from '#schema/identity';
import { remittances } from '#schema/remittances';

const { id, receiverName, receiverPhone, paidAt, refundedAt } = remittances;

function isSamePerson(name: string, otherName: string): boolean {
  return (
    isSameName(name, otherName) ||
    isShortenedName(name, otherName) ||
    isShortenedName(otherName, name)
  );
}

/**
 * Matches the remittances addressed to `user`. A number can change hands, so a remittance that
 * ended before the account was opened must also carry the user's name.
 */
export async function buildReceiverFilter(
  executor: Executor,
  user: DataSubject
): Promise<SQL | undefined> {
  const hasUserPhone = eq(receiverPhone, user.phone);
  const earlierRows = await executor
    .select({ id, receiverName })
    .from(remittances)
    .innerJoin(users, eq(users.id, user.id))
    .where(and(hasUserPhone, lt(sql`coalesce(${paidAt}, ${refundedAt})`, users.createdAt)));
  const excludedIds = earlierRows
    .filter((row) => !isSamePerson(row.receiverName, user.fullName))
    .map((row) => row.id);
  return and(hasUserPhone, notInArray(id, excludedIds));
}
