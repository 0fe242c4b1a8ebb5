import type { InboundFields } from '@qamariya/contracts/partner-network';
import { partnerRefusals } from '@qamariya/contracts/partners';
import { OWN_NETWORK_COUNTRY } from '@qamariya/contracts/remittances';
import { isSameName } from '@qamariya/contracts/text';
import { and, desc, eq, inArray } from 'drizzle-orm';

import { findUserByPhone } from '#modules/identity';
import { postEntries } from '#modules/ledger';
import { getActivePartner } from '#modules/partners';
import { type Executor, requireRow, type Transaction, TransactionRestart } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { announceRemittance } from './notifications';
import { refundRemittance } from './refund-remittance';
import {
  buildRemittance,
  lockRemittance,
  type RemittanceRow,
  updateRemittance,
} from './remittance-rows';

export type InboundDetails = Omit<InboundFields, 'reference'>;

/** Lists the newest first. Only the newest of a reference can be one that no operator returned. */
export function findInboundRemittances(
  executor: Executor,
  partnerId: string,
  references: string[]
): Promise<RemittanceRow[]> {
  return executor
    .select()
    .from(remittances)
    .where(
      and(
        remittanceFilters.inbound,
        eq(remittances.partnerId, partnerId),
        inArray(remittances.partnerReference, references)
      )
    )
    .orderBy(desc(remittances.id));
}

/** Tests whether `candidate` repeats `recorded`. After the receiver's erasure, only money is compared. */
export function hasSameDetails(
  recorded: InboundDetails & { redirectedAt?: Date | null },
  candidate: InboundDetails
): boolean {
  const isErased = recorded.receiverPhone === '';
  const hasSamePeople =
    (Boolean(recorded.redirectedAt) || recorded.receiverPhone === candidate.receiverPhone) &&
    isSameName(recorded.receiverName, candidate.receiverName) &&
    isSameName(recorded.senderName, candidate.senderName);
  return (
    recorded.amount === candidate.amount &&
    recorded.currency === candidate.currency &&
    (isErased || hasSamePeople)
  );
}

/**
 * Records a remittance that a partner sent, once for each of its references. With
 * `replacesReturned`, the reference of one that an operator returned can be used again.
 */
export async function recordInboundRemittance(
  tx: Transaction,
  partnerId: string,
  fields: InboundFields,
  { replacesReturned = false }: { replacesReturned?: boolean } = {}
): Promise<{ remittance: RemittanceRow; isNew: boolean }> {
  const [recorded] = await findInboundRemittances(tx, partnerId, [fields.reference]);
  const isReplaced = replacesReturned && recorded?.refundedBy === 'operator';
  if (recorded && !isReplaced) {
    if (!hasSameDetails(recorded, fields)) throw partnerRefusals.referenceConflict();
    return { remittance: recorded, isNew: false };
  }

  const partner = await getActivePartner(tx, partnerId);
  const { reference, senderName, receiverName, receiverPhone, amount, currency } = fields;
  const remittance = buildRemittance(tx.now, {
    channel: 'partner',
    partnerId: partner.id,
    partnerReference: reference,
    senderName,
    receiverName,
    receiverPhone,
    country: OWN_NETWORK_COUNTRY,
    amount,
    currency,
    fee: 0,
    status: 'available',
  });

  const { rowCount } = await tx.insert(remittances).values(remittance).onConflictDoNothing();
  // A concurrent request took the reference, or the random tracking code exists.
  if (rowCount === 0) throw new TransactionRestart();

  postEntries(tx, {
    kind: 'remit_in',
    refId: remittance.id,
    currency,
    entries: [
      { account: 'partner', ownerId: partner.id, amount: -amount },
      { account: 'remittances_payable', amount },
    ],
  });
  announceRemittance(tx, remittance, await findUserByPhone(tx, receiverPhone));
  return { remittance, isNew: true };
}

/** Applies a partner's cancellation, unless the remittance is paid. */
export async function cancelInboundRemittance(
  tx: Transaction,
  partnerId: string,
  reference: string
): Promise<RemittanceRow> {
  const { id } = requireRow(await findInboundRemittances(tx, partnerId, [reference]));
  const remittance = await lockRemittance(tx, id);
  if (remittance.status === 'paid') return remittance;
  // After an operator's return, this keeps the reference from being used again.
  if (remittance.status === 'cancelled')
    return updateRemittance(tx, remittance, { refundedBy: 'partner' });
  return refundRemittance(tx, remittance, { action: 'cancel', actor: 'partner' });
}
