import {
  type EntryKind,
  ledgerRefusals,
  UNVERIFIED_DAILY_LIMIT_YER,
} from '@qamariya/contracts/ledger';
import { CURRENCIES, type Money } from '@qamariya/contracts/money';
import { getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import { and, eq, gte, inArray } from 'drizzle-orm';

import type { LockedUser } from '#modules/identity';
import { convertToYer } from '#modules/rates';
import type { Transaction } from '#platform';
import { ledgerEntries } from '#schema/ledger';

const LIMITED_KINDS: EntryKind[] = ['bill', 'bundle', 'remit_in'];

/** Sums today's limited wallet entries in YER, except those with a `refund` of the same `refId`. */
async function sumUsedToday(tx: Transaction, userId: string): Promise<number> {
  const entries = await tx
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.ownerId, userId),
        eq(ledgerEntries.account, 'wallet'),
        // With every currency named, the index also serves the time range.
        inArray(ledgerEntries.currency, CURRENCIES),
        gte(ledgerEntries.createdAt, getAdenDayStart(getAdenDate(tx.now))),
        inArray(ledgerEntries.kind, [...LIMITED_KINDS, 'refund'])
      )
    );
  const refundedIds = new Set(
    entries.filter(({ kind }) => kind === 'refund').map(({ refId }) => refId)
  );

  let usedAmount = 0;
  for (const { refId, amount, currency } of entries) {
    if (!refundedIds.has(refId))
      usedAmount += await convertToYer(tx, { amount: Math.abs(amount), currency });
  }
  return usedAmount;
}

/** Applies the daily total that bills, bundles and receiving share. Call it before posting. */
export async function assertWithinDailyLimit(
  tx: Transaction,
  user: LockedUser,
  money: Money
): Promise<void> {
  if (user.kycStatus === 'verified') return;
  const remaining = Math.max(0, UNVERIFIED_DAILY_LIMIT_YER - (await sumUsedToday(tx, user.id)));
  if ((await convertToYer(tx, money)) > remaining)
    throw ledgerRefusals.dailyLimitExceeded({ remaining });
}
