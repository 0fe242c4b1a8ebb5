import type { InboundFields } from '@qamariya/contracts/partner-network';
import { partnerRefusals } from '@qamariya/contracts/partners';
import { OWN_NETWORK_COUNTRY } from '@qamariya/contracts/remittances';
import { isSameName } from '@qamariya/contracts/text';
import { and, eq, inArray } from 'drizzle-orm';

import { findUserByPhone } from '#modules/identity';
import { postEntries } from '#modules/ledger';
import { getActivePartner } from '#modules/partners';
import { type Executor, type Transaction, TransactionRestart } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';
import { announceRemittance } from './notifications';
import { buildRemittance, type RemittanceRow } from './remittance-rows';

export type InboundDetails = Omit<InboundFields, 'reference'>;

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
    );
}

/** Tests whether `candidate` repeats `recorded`. After the receiver's erasure, only money is compared. */
export function hasSameDetails(recorded: InboundDetails, candidate: InboundDetails): boolean {
  const isErased = recorded.receiverPhone === '';
  const hasSamePeople =
    recorded.receiverPhone === candidate.receiverPhone &&
    isSameName(recorded.receiverName, candidate.receiverName) &&
    isSameName(recorded.senderName, candidate.senderName);
  return (
    recorded.amount === candidate.amount &&
    recorded.currency === candidate.currency &&
    (isErased || hasSamePeople)
  );
}

async function getRepeatedRemittance(
  tx: Transaction,
  partnerId: string,
  fields: InboundFields
): Promise<RemittanceRow> {
  const [recorded] = await findInboundRemittances(tx, partnerId, [fields.reference]);
  // With no such reference, the conflict was on the random tracking code.
  if (!recorded) throw new TransactionRestart();
  if (!hasSameDetails(recorded, fields)) throw partnerRefusals.referenceConflict();
  return recorded;
}

/** Records a remittance that a partner sent, once for each of its references. */
export async function recordInboundRemittance(
  tx: Transaction,
  partnerId: string,
  fields: InboundFields
): Promise<{ remittance: RemittanceRow; isNew: boolean }> {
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
  if (rowCount === 0)
    return { remittance: await getRepeatedRemittance(tx, partner.id, fields), isNew: false };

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
