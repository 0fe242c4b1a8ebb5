import type { LocalizedText } from '@qamariya/contracts/language';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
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
function involvesUser(user: { id: string; phone: string }): SQL {
  return inArray(
    cashOperations.id,
    sql`(select id from ${cashOperations} where user_id = ${user.id}
      union select pickup.id from ${cashOperations} pickup
      join ${remittances} paid on paid.id = pickup.remittance_id where paid.receiver_phone = ${user.phone})`
  );
}

export const personalData: PersonalDataPolicy = {
  name: 'cash-operations',
  tables: [cashOperations],
  async exportData(executor, user) {
    const operations = await executor.select().from(cashOperations).where(involvesUser(user));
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
  eraseData: (tx, user) =>
    tx
      .update(cashOperations)
      .set({
        payeeIdType: null,
        encryptedPayeeIdNumber: null,
        reversalReason: null,
        rejectionReason: null,
      })
      .where(involvesUser(user)),
};
