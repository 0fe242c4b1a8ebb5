import { isDeepStrictEqual } from 'node:util';

import { type PartnerInput, partnerRefusals } from '@qamariya/contracts/partners';
import { eq } from 'drizzle-orm';

import {
  createId,
  defineCachedQuery,
  type Executor,
  requireRow,
  type Transaction,
} from '#platform';
import { partners } from '#schema/partners';

export type PartnerRow = typeof partners.$inferSelect;

/** Every partner, oldest first. */
export const cachedPartners = defineCachedQuery((executor) =>
  executor.select().from(partners).orderBy(partners.id)
);

export async function getPartner(
  executor: Executor,
  partnerId: string | null
): Promise<PartnerRow> {
  const allPartners = await cachedPartners.get(executor);
  return requireRow(allPartners.filter(({ id }) => id === partnerId));
}

/** Returns a partner that takes new remittances, in either direction. */
export async function getActivePartner(executor: Executor, partnerId: string): Promise<PartnerRow> {
  const partner = await getPartner(executor, partnerId);
  if (!partner.active) throw partnerRefusals.partnerInactive();
  return partner;
}

function buildColumns(
  tx: Transaction,
  { secret, ...input }: PartnerInput,
  storedSecret: Buffer | null
): Omit<PartnerRow, 'id'> {
  const columns = { ...input, countries: [...new Set(input.countries)] };
  if (input.apiUrl === null) return { ...columns, encryptedSecret: null };

  const encryptedSecret = secret === undefined ? storedSecret : tx.context.keyring.encrypt(secret);
  if (encryptedSecret === null) throw partnerRefusals.secretRequired();
  return { ...columns, encryptedSecret };
}

export async function createPartner(tx: Transaction, input: PartnerInput): Promise<PartnerRow> {
  const existingPartners = await tx.select({ name: partners.name }).from(partners);
  if (existingPartners.some(({ name }) => isDeepStrictEqual(name, input.name)))
    throw partnerRefusals.partnerExists();
  const partner = { id: createId(), ...buildColumns(tx, input, null) };
  tx.deferInsert(partners, [partner]);
  return partner;
}

export async function updatePartner(
  tx: Transaction,
  id: string,
  input: PartnerInput
): Promise<PartnerRow> {
  const { encryptedSecret } = requireRow(
    await tx.select().from(partners).where(eq(partners.id, id)).for('no key update')
  );
  const columns = buildColumns(tx, input, encryptedSecret);
  tx.defer(tx.update(partners).set(columns).where(eq(partners.id, id)));
  return { id, ...columns };
}
