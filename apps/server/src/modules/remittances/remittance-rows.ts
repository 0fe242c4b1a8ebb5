import {
  LOCAL_TRANSITIONS,
  OUTBOUND_TRANSITIONS,
  remittanceRefusals,
  type RemittanceTransition,
} from '@qamariya/contracts/remittances';
import { eq } from 'drizzle-orm';

import { requireRow, type Transaction } from '#platform';
import { remittances } from '#schema/remittances';

export type RemittanceRow = typeof remittances.$inferSelect;

/** Tests whether a partner, rather than the company, pays the remittance out. */
export function isOutbound({
  channel,
  senderId,
}: Pick<RemittanceRow, 'channel' | 'senderId'>): boolean {
  return channel === 'partner' && senderId !== null;
}

export function getTransitions(
  remittance: Pick<RemittanceRow, 'channel' | 'senderId'>
): readonly RemittanceTransition[] {
  return isOutbound(remittance) ? OUTBOUND_TRANSITIONS : LOCAL_TRANSITIONS;
}

export function assertOpen({ status }: Pick<RemittanceRow, 'status'>): void {
  if (status === 'paid') throw remittanceRefusals.alreadyPaid();
  if (status === 'cancelled' || status === 'failed') throw remittanceRefusals.alreadyCancelled();
}

/** Refuses a remittance that the company cannot pay out now. */
export function assertPayable(remittance: RemittanceRow): void {
  assertOpen(remittance);
  if (isOutbound(remittance)) throw remittanceRefusals.paidOutByPartner();
}

export async function lockRemittance(tx: Transaction, id: string): Promise<RemittanceRow> {
  return requireRow(
    await tx.select().from(remittances).where(eq(remittances.id, id)).for('no key update')
  );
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
