import type { LocalizedText } from '@qamariya/contracts/language';
import type { recoveryEndpoints } from '@qamariya/contracts/recovery';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import { runWithPin } from '#modules/identity';
import type { Executor, RouteRequest, Transaction } from '#platform';
import { recoveries } from '#schema/recovery';

const CANCELLED_REASON: LocalizedText = {
  en: 'Cancelled by the account’s owner',
  ar: 'ألغاه صاحب الحساب',
};
export const REPLACED_REASON: LocalizedText = {
  en: 'Replaced by another request',
  ar: 'حلّ محله طلب آخر',
};

export const isPending: SQL = eq(recoveries.status, 'pending');

/** Closes a user's undecided recoveries, or only those requested from `phone`. */
export function closePendingRecoveries(
  tx: Transaction,
  { userId, phone, reason }: { userId: string; phone?: string; reason: string }
): void {
  tx.defer(
    tx
      .update(recoveries)
      .set({ status: 'rejected', reason, pinHash: '' })
      .where(
        and(
          eq(recoveries.userId, userId),
          isPending,
          phone ? eq(recoveries.phone, phone) : undefined
        )
      )
  );
}

export async function findPendingRequestTime(
  executor: Executor,
  userId: string
): Promise<Date | null> {
  const [recovery] = await executor
    .select()
    .from(recoveries)
    .where(and(eq(recoveries.userId, userId), isPending))
    .orderBy(desc(recoveries.id))
    .limit(1);
  return recovery?.createdAt ?? null;
}

/** Takes the PIN, so that whoever holds a stolen, signed-in phone cannot block the real owner. */
export function cancelPendingRecoveries(
  request: RouteRequest<typeof recoveryEndpoints.cancelPending>
): Promise<void> {
  return runWithPin(request, (tx, user) =>
    closePendingRecoveries(tx, { userId: user.id, reason: CANCELLED_REASON[user.lang] })
  );
}
