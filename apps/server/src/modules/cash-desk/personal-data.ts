import type { LocalizedText } from '@qamariya/contracts/language';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { buildReceiverFilter } from '#modules/remittances';
import type { DataSubject, Executor, PersonalDataPolicy } from '#platform';
import { buildActivityStatus, cashOperations } from '#schema/cash-desk';
import { remittances } from '#schema/remittances';

import { presentOperation } from './receipts';

const OPEN_VOUCHER: LocalizedText = {
  en: 'Collect or cancel your withdrawal voucher',
  ar: 'اصرف قسيمة السحب أو ألغِها',
};
const PENDING_APPROVAL: LocalizedText = {
  en: 'Wait until the review of your cash deposit is finished',
  ar: 'انتظر حتى تنتهي مراجعة إيداعك النقدي',
};

/**
 * Includes pickups that were paid to the user's number before it had an account. It reads
 * `receiver_phone`, so this feature must precede the remittances feature, which erases that column.
 */
async function buildCustomerFilter(executor: Executor, user: DataSubject): Promise<SQL> {
  const { id, userId, remittanceId } = cashOperations;
  const ownIds = executor.select({ id }).from(cashOperations).where(eq(userId, user.id));
  const pickupIds = executor
    .select({ id })
    .from(cashOperations)
    .innerJoin(remittances, eq(remittances.id, remittanceId))
    .where(await buildReceiverFilter(executor, user));
  return inArray(id, ownIds.union(pickupIds));
}

export const personalData: PersonalDataPolicy = {
  name: 'cash-operations',
  tables: [cashOperations],
  async exportData(executor, user) {
    const operations = await executor
      .select()
      .from(cashOperations)
      .where(await buildCustomerFilter(executor, user));
    return operations.map((operation) => ({
      ...presentOperation(operation),
      idType: operation.payeeIdType,
      reversalReason: operation.reversalReason,
      rejectionReason: operation.rejectionReason,
    }));
  },
  async listClosureBlockers(tx, user) {
    // The activity status has an index by user, and `status` itself has none.
    const isPending = eq(buildActivityStatus(cashOperations.status), 'pending');
    const pendingOperations = await tx
      .select()
      .from(cashOperations)
      .where(and(eq(cashOperations.userId, user.id), isPending));
    return pendingOperations.map(({ id, type, depositId }) => ({
      code: `pending_${type}`,
      text: type === 'withdrawal' ? OPEN_VOUCHER : PENDING_APPROVAL,
      path: `/cash/${depositId ?? id}`,
    }));
  },
  eraseData: async (tx, user) =>
    tx
      .update(cashOperations)
      .set({
        payeeIdType: null,
        encryptedPayeeIdNumber: null,
        reversalReason: null,
        rejectionReason: null,
      })
      .where(await buildCustomerFilter(tx, user)),
};
