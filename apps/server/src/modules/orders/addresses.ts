import { commonRefusals } from '@qamariya/contracts/http';
import {
  type Address,
  MAX_SAVED_ADDRESSES,
  orderRefusals,
  type SavedAddress,
} from '@qamariya/contracts/orders';
import { and, desc, eq } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import {
  type Context,
  createId,
  type Executor,
  requireRow,
  runTransaction,
  type Transaction,
} from '#platform';
import { addresses } from '#schema/orders';

type AddressInput = Omit<SavedAddress, 'id'>;

const ADDRESS_FIELDS = ['governorate', 'district', 'landmark', 'phone'] as const;

/** Lists the default address first and the others newest first. */
export function listAddresses(executor: Executor, userId: string): Promise<SavedAddress[]> {
  const { id, governorate, district, landmark, phone, isDefault } = addresses;
  return executor
    .select({ id, governorate, district, landmark, phone, isDefault })
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(isDefault), desc(id));
}

async function lockAddresses(tx: Transaction, userId: string): Promise<SavedAddress[]> {
  await lockUser(tx, userId);
  return listAddresses(tx, userId);
}

function upsertAddress(tx: Transaction, userId: string, address: SavedAddress): SavedAddress {
  if (address.isDefault)
    tx.defer(tx.update(addresses).set({ isDefault: false }).where(eq(addresses.userId, userId)));
  tx.defer(
    tx
      .insert(addresses)
      .values({ ...address, userId })
      .onConflictDoUpdate({ target: addresses.id, set: address })
  );
  return address;
}

function isSameAddress(first: Address, second: Address): boolean {
  return ADDRESS_FIELDS.every((field) => first[field] === second[field]);
}

/** Saving an identical address again, as a retried request does, keeps one copy. */
export function createAddress(
  context: Context,
  userId: string,
  input: AddressInput
): Promise<SavedAddress> {
  return runTransaction(context, async (tx) => {
    const savedAddresses = await lockAddresses(tx, userId);
    const duplicate = savedAddresses.find((address) => isSameAddress(address, input));
    if (duplicate)
      return upsertAddress(tx, userId, {
        ...duplicate,
        isDefault: duplicate.isDefault || input.isDefault,
      });
    if (savedAddresses.length >= MAX_SAVED_ADDRESSES) throw orderRefusals.tooManyAddresses();

    const isDefault = input.isDefault || savedAddresses.length === 0;
    return upsertAddress(tx, userId, { ...input, id: createId(), isDefault });
  });
}

export function updateAddress(
  context: Context,
  userId: string,
  address: SavedAddress
): Promise<SavedAddress> {
  return runTransaction(context, async (tx) => {
    const savedAddresses = await lockAddresses(tx, userId);
    if (!savedAddresses.some(({ id }) => id === address.id)) throw commonRefusals.notFound();
    return upsertAddress(tx, userId, address);
  });
}

export async function deleteAddress(
  { db }: Context,
  userId: string,
  addressId: string
): Promise<void> {
  requireRow(
    await db
      .delete(addresses)
      .where(and(eq(addresses.id, addressId), eq(addresses.userId, userId)))
      .returning({ id: addresses.id })
  );
}
