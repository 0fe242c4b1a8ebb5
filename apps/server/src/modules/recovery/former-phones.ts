import { and, eq, isNull } from 'drizzle-orm';

import { matchesPhone } from '#modules/identity';
import type { Executor } from '#platform';
import { users } from '#schema/identity';
import { recoveries } from '#schema/recovery';

/** Lists the numbers that a user's account has moved away from and that no open account has now. */
export async function listFormerPhones(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ phone: recoveries.accountPhone })
    .from(recoveries)
    .leftJoin(users, matchesPhone(recoveries.accountPhone))
    .where(and(eq(recoveries.userId, userId), eq(recoveries.status, 'approved'), isNull(users.id)));
  return rows.map(({ phone }) => phone);
}
