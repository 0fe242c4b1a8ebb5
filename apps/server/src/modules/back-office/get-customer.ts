import type { customerEndpoints } from '@qamariya/contracts/customers';
import { eq } from 'drizzle-orm';

import { listWallets } from '#modules/ledger';
import { requireRow, type RouteReply, type RouteRequest } from '#platform';
import { users } from '#schema/identity';

import { profileColumns } from './customer-search';
import { findFreezeReason } from './freeze-customer';

type GetCustomer = typeof customerEndpoints.get;

export async function getCustomer({
  context: { db, clock },
  params: { id },
}: RouteRequest<GetCustomer>): Promise<RouteReply<GetCustomer>> {
  const [rows, wallets] = await Promise.all([
    db
      .select({
        ...profileColumns,
        pinLockedUntil: users.pinLockedUntil,
        createdAt: users.createdAt,
        closedAt: users.closedAt,
      })
      .from(users)
      .where(eq(users.id, id)),
    listWallets(db, id),
  ]);
  const { pinLockedUntil, ...profile } = requireRow(rows);
  return {
    ...profile,
    wallets,
    freezeReason: wallets.some((wallet) => wallet.frozen) ? await findFreezeReason(db, id) : null,
    pinLockedUntil: pinLockedUntil && pinLockedUntil > clock.now() ? pinLockedUntil : null,
  };
}
