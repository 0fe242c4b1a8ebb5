import {
  isRefundedStatus,
  LOCAL_TRANSITIONS,
  OUTBOUND_TRANSITIONS,
  remittanceRefusals,
  type RemittanceTransition,
} from '@qamariya/contracts/remittances';
import { TRACKING_CODE_ALPHABET, TRACKING_CODE_LENGTH } from '@qamariya/contracts/text';
import { and, eq, type SQL } from 'drizzle-orm';

import { createId, generateCode, requireRow, type Transaction } from '#platform';
import { remittances } from '#schema/remittances';

export type RemittanceRow = typeof remittances.$inferSelect;

type NewRemittance = Omit<
  typeof remittances.$inferInsert,
  'id' | 'trackingCode' | 'createdAt' | 'availableAt'
>;

const NULL_COLUMNS = {
  partnerId: null,
  partnerReference: null,
  senderId: null,
  collectorId: null,
  payoutBranchId: null,
  purpose: null,
  refundedBy: null,
  refundReason: null,
  disputeStatus: null,
  sentAt: null,
  paidAt: null,
  refundedAt: null,
  cancelRequestedAt: null,
  remindedAt: null,
  redirectedAt: null,
  nextPollAt: null,
};

/** Builds a complete row with a new id and a random tracking code. Does not insert it. */
export function buildRemittance(now: Date, fields: NewRemittance): RemittanceRow {
  return {
    id: createId(),
    trackingCode: generateCode(TRACKING_CODE_LENGTH, TRACKING_CODE_ALPHABET),
    createdAt: now,
    availableAt: fields.status === 'available' ? now : null,
    ...NULL_COLUMNS,
    ...fields,
  };
}

/** Tests whether a partner, rather than the company, pays the remittance out. */
export function isOutbound({ channel, senderId }: RemittanceRow): boolean {
  return channel === 'partner' && senderId !== null;
}

export function getTransitions(remittance: RemittanceRow): readonly RemittanceTransition[] {
  return isOutbound(remittance) ? OUTBOUND_TRANSITIONS : LOCAL_TRANSITIONS;
}

export function assertOpen({ status }: RemittanceRow): void {
  if (status === 'paid') throw remittanceRefusals.alreadyPaid();
  if (isRefundedStatus(status)) throw remittanceRefusals.alreadyCancelled();
}

/** Refuses a remittance that the company cannot pay out now. */
export function assertPayable(remittance: RemittanceRow): void {
  assertOpen(remittance);
  if (isOutbound(remittance)) throw remittanceRefusals.paidOutByPartner();
}

/** Locks a remittance. Throws the `not_found` refusal unless it also matches `scope`. */
export async function lockRemittance(
  tx: Transaction,
  id: string,
  scope?: SQL
): Promise<RemittanceRow> {
  return requireRow(
    await tx
      .select()
      .from(remittances)
      .where(and(eq(remittances.id, id), scope))
      .for('no key update')
  );
}

/** Locks the due remittance that has waited longest by `dueAt`, for `processDueRows`. */
export function lockNextDue(
  tx: Transaction,
  dueAt: SQL,
  condition: SQL | undefined
): Promise<RemittanceRow[]> {
  return tx
    .select()
    .from(remittances)
    .where(condition)
    .orderBy(dueAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
}

/** Writes `changes` to a locked remittance and returns the updated row. */
export function updateRemittance(
  tx: Transaction,
  remittance: RemittanceRow,
  changes: Partial<RemittanceRow>
): RemittanceRow {
  tx.defer(tx.update(remittances).set(changes).where(eq(remittances.id, remittance.id)));
  return { ...remittance, ...changes };
}
