import type { Role } from '@qamariya/contracts/http';
import { and, arrayContains, eq, ne, not, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '#platform';
import { users } from '#schema/identity';

import { getUser } from './users';

/** The first condition is that of the partial index `users_extra_roles_index`. */
export function hasRole(role: Exclude<Role, 'subscriber'>): SQL {
  return sql`(cardinality(${users.roles}) > 1 and ${arrayContains(users.roles, [role])})`;
}

export function grantRole(tx: Transaction, userId: string, role: Role): void {
  tx.defer(
    tx
      .update(users)
      .set({ roles: sql`array_append(${users.roles}, ${role})` })
      .where(and(eq(users.id, userId), not(arrayContains(users.roles, [role]))))
  );
}

export function revokeRole(tx: Transaction, userId: string, role: Role): void {
  tx.defer(
    tx
      .update(users)
      .set({ roles: sql`array_remove(${users.roles}, ${role})` })
      .where(eq(users.id, userId))
  );
}

/** Holds a lock until `tx` ends, so that two departing operators cannot each count on the other. */
export async function isLastOperator(tx: Transaction, userId: string): Promise<boolean> {
  const { roles } = await getUser(tx, userId);
  if (!roles.includes('operator')) return false;

  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('qamariya.operators'))`);
  const otherOperatorCount = await tx.$count(users, and(hasRole('operator'), ne(users.id, userId)));
  return otherOperatorCount === 0;
}
