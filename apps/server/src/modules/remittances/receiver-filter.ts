import { isSameName, isShortenedName } from '@qamariya/contracts/text';
import { and, eq, notInArray, type SQL, sql } from 'drizzle-orm';

import { selectPhoneAcquiredAt } from '#modules/identity';
import type { DataSubject, Executor } from '#platform';
import { remittances } from '#schema/remittances';

const { id, receiverName, receiverPhone, paidAt, refundedAt, redirectedAt } = remittances;

function isSamePerson(name: string, otherName: string): boolean {
  return (
    isSameName(name, otherName) ||
    isShortenedName(name, otherName) ||
    isShortenedName(otherName, name)
  );
}

/** Matches the remittances that ended before the user had their number, which can change hands. */
export function buildFormerHolderFilter(userId: string): SQL<boolean | null> {
  return sql`(${redirectedAt} is null and coalesce(${paidAt}, ${refundedAt}) < ${selectPhoneAcquiredAt(userId)})`;
}

/** Matches the remittances addressed to `user`. A former holder's must also carry the user's name. */
export async function buildReceiverFilter(
  executor: Executor,
  user: DataSubject
): Promise<SQL | undefined> {
  const hasUserPhone = eq(receiverPhone, user.phone);
  const earlierRows = await executor
    .select({ id, receiverName })
    .from(remittances)
    .where(and(hasUserPhone, buildFormerHolderFilter(user.id)));
  const excludedIds = earlierRows
    .filter((row) => !isSamePerson(row.receiverName, user.fullName))
    .map((row) => row.id);
  return and(hasUserPhone, notInArray(id, excludedIds));
}
