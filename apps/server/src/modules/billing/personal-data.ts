import { and, eq, not, or, type SQL } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { billPayments, savedNumbers } from '#schema/billing';

import { getReceiptPath, isPending } from './payments';
import { listSavedNumbers } from './saved-numbers';

/** Matches the user's own rows, and other users' rows whose number is the user's phone. */
function matchesUser(
  table: typeof billPayments | typeof savedNumbers,
  user: { id: string; phone: string }
): SQL | undefined {
  return or(eq(table.userId, user.id), eq(table.accountNo, user.phone.replace('+967', '')));
}

export const personalData: PersonalDataPolicy = {
  name: 'bills',
  tables: [billPayments, savedNumbers],
  exportData: async (executor, user) => ({
    payments: streamRows(
      executor.select().from(billPayments),
      { kind: billPayments.kind, ...getCreationKey(billPayments) },
      eq(billPayments.userId, user.id)
    ),
    savedNumbers: await listSavedNumbers(executor, user.id),
  }),
  async listClosureBlockers(tx, user) {
    const payments = await tx
      .select()
      .from(billPayments)
      .where(and(eq(billPayments.userId, user.id), isPending));
    return payments.map((payment) => ({
      code: 'pending_bill',
      text: {
        en: `Wait until your ${payment.providerName.en} payment is confirmed or refunded`,
        ar: `انتظر حتى يتأكد سداد ${payment.providerName.ar} أو يعود مبلغه إليك`,
      },
      path: getReceiptPath(payment),
    }));
  },
  async eraseData(tx, user) {
    await tx.delete(savedNumbers).where(matchesUser(savedNumbers, user));
    // Another user's pending payment keeps its number, which the biller still needs.
    await tx
      .update(billPayments)
      .set({ accountNo: '', failureReason: null })
      .where(and(matchesUser(billPayments, user), not(isPending)));
  },
};
