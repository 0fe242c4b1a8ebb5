import type { InboundFields } from '@qamariya/contracts/partner-network';
import { partnerRefusals } from '@qamariya/contracts/partners';
import { OWN_NETWORK_COUNTRY } from '@qamariya/contracts/remittances';
import { isSameName } from '@qamariya/contracts/text';
import { and, desc, eq, inArray } from 'drizzle-orm';

import { findUserByPhone } from '#modules/identity';
import { postEntries } from '#modules/ledger';
import { getActivePartner } from '#modules/partners';
import { type Executor, type Transaction, TransactionRestart } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { announceRemittance } from './notifications';
import { buildRemittance, type RemittanceRow } from './remittance-rows';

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
 * Returns the row of `recorded` that `fields` repeats or conflicts with. A remittance that an
 * operator returned conflicts with nothing, so that its reference can be used for a correction.
 */
export function findRecordedVersion(
  recorded: readonly RemittanceRow[],
  fields: InboundFields
): RemittanceRow | undefined {
  return recorded.find(
    (row) =>
      row.partnerReference === fields.reference &&
      (row.refundedBy !== 'operator' || hasSameDetails(row, fields))
  );
}

/**
 * Records a remittance that a partner sent, once for each of its references. With
 * `restoresReturned`, one that an operator returned is recorded again.
 */
export async function recordInboundRemittance(
  tx: Transaction,
  partnerId: string,
  fields: InboundFields,
  { restoresReturned = false }: { restoresReturned?: boolean } = {}
): Promise<{ remittance: RemittanceRow; isNew: boolean }> {
  const rows = await findInboundRemittances(tx, partnerId, [fields.reference]);
  const recorded = findRecordedVersion(rows, fields);
  const isRestored = restoresReturned && recorded?.refundedBy === 'operator';
  if (recorded && !isRestored) {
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
