import {
  billingRefusals,
  MAX_SAVED_NUMBERS,
  type SavedNumber,
  type savedNumberEndpoints,
} from '@qamariya/contracts/billing';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import { createId, type Executor, requireRow, type RouteRequest, runTransaction } from '#platform';
import { savedNumbers } from '#schema/billing';

import { resolveAccount } from './providers';

const replyColumns = {
  id: savedNumbers.id,
  provider: savedNumbers.provider,
  accountNo: savedNumbers.accountNo,
  label: savedNumbers.label,
};

export function listSavedNumbers(executor: Executor, userId: string): Promise<SavedNumber[]> {
  return executor
    .select(replyColumns)
    .from(savedNumbers)
    .where(eq(savedNumbers.userId, userId))
    .orderBy(savedNumbers.id);
}

export function saveNumber({
  context,
  session,
  body,
}: RouteRequest<typeof savedNumberEndpoints.save>): Promise<SavedNumber> {
  const { userId } = session;
  const { provider, label } = body;

  return runTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    const { accountNo } = await resolveAccount(tx, body);
    const savedRows = await tx
      .insert(savedNumbers)
      .values({ id: createId(), userId, provider, accountNo, label })
      .onConflictDoUpdate({
        target: [savedNumbers.userId, savedNumbers.provider, savedNumbers.accountNo],
        set: { label },
      })
      .returning(replyColumns);

    const savedCount = await tx.$count(savedNumbers, eq(savedNumbers.userId, userId));
    if (savedCount > MAX_SAVED_NUMBERS) throw billingRefusals.tooManySavedNumbers();
    return requireRow(savedRows);
  });
}

export async function removeSavedNumber(
  executor: Executor,
  userId: string,
  id: string
): Promise<void> {
  requireRow(
    await executor
      .delete(savedNumbers)
      .where(and(eq(savedNumbers.id, id), eq(savedNumbers.userId, userId)))
      .returning()
  );
}
