import { commonRefusals } from '@qamariya/contracts/http';
import {
  CLOSED_ACCOUNT_NAME,
  identityRefusals,
  type userSchema,
} from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { foldName, getPhoneCountry } from '@qamariya/contracts/text';
import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';

import { createId, type Executor, prepareStatement, requireRow, type Transaction } from '#platform';
import { users } from '#schema/identity';

export type UserRow = z.output<typeof userSchema>;

const profileColumns = {
  id: users.id,
  phone: users.phone,
  fullName: users.fullName,
  dob: users.dob,
  country: users.country,
  roles: users.roles,
  kycStatus: users.kycStatus,
  lang: users.lang,
  crashReports: users.crashReports,
  adMeasurement: users.adMeasurement,
  noticeVersion: users.noticeVersion,
  createdAt: users.createdAt,
};

const lockedColumns = {
  id: users.id,
  phone: users.phone,
  fullName: users.fullName,
  country: users.country,
  kycStatus: users.kycStatus,
  lang: users.lang,
  failedPinCount: users.failedPinCount,
  pinLockedUntil: users.pinLockedUntil,
  debitsHeldUntil: users.debitsHeldUntil,
};

export type LockedUser = Pick<typeof users.$inferSelect, keyof typeof lockedColumns>;

/** Matches the open account that has `phone`. */
export function matchesPhone(phone: string | SQLWrapper): SQL | undefined {
  return and(eq(users.phone, phone), isNull(users.closedAt));
}

const selectById = prepareStatement((db) =>
  db
    .select(profileColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
);

const selectByPhone = prepareStatement((db) =>
  db
    .select(profileColumns)
    .from(users)
    .where(matchesPhone(sql.placeholder('phone')))
);

// FOR UPDATE would deadlock with the foreign-key checks of other users' inserts.
const selectForUpdate = prepareStatement((db) =>
  db
    .select(lockedColumns)
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.closedAt)))
    .for('no key update')
);

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return requireRow(await selectById(executor, { userId }));
}

export async function findUserByPhone(
  executor: Executor,
  phone: string
): Promise<UserRow | undefined> {
  const [user] = await selectByPhone(executor, { phone });
  return user;
}

/** Locks the user's row, which serializes that user's PIN checks and payments. */
export async function lockUser(tx: Transaction, userId: string): Promise<LockedUser> {
  const [user] = await selectForUpdate(tx, { userId });
  if (!user) throw commonRefusals.notFound();
  return user;
}

export async function createUser(
  tx: Transaction,
  account: { phone: string; pinHash: string; lang: Language }
): Promise<UserRow> {
  return requireRow(
    await tx
      .insert(users)
      .values({
        ...account,
        id: createId(),
        // ZZ is the unknown region. A satellite number, for example, has no country.
        country: getPhoneCountry(account.phone) ?? 'ZZ',
        roles: ['subscriber'],
        createdAt: tx.now,
      })
      .returning(profileColumns)
  );
}

export async function updateIdentity(
  tx: Transaction,
  userId: string,
  changes: Partial<Pick<UserRow, 'fullName' | 'dob' | 'country' | 'kycStatus'>>
): Promise<UserRow> {
  const foldedName = changes.fullName === undefined ? undefined : foldName(changes.fullName);
  return requireRow(
    await tx
      .update(users)
      .set({ ...changes, foldedName })
      .where(eq(users.id, userId))
      .returning(profileColumns)
  );
}

export function changePhone(tx: Transaction, userId: string, phone: string): void {
  tx.defer(tx.update(users).set({ phone, phoneChangedAt: tx.now }).where(eq(users.id, userId)));
}

export function assertRegistered(user: Pick<UserRow, 'fullName'>): void {
  if (user.fullName === '') throw identityRefusals.registrationIncomplete();
}

export function assertVerified(user: Pick<UserRow, 'kycStatus'>): void {
  if (user.kycStatus !== 'verified') throw identityRefusals.verificationRequired();
}

/** Builds a subquery for a user's name, which is "Closed account" after erasure. */
export function selectUserName(userId: SQLWrapper, language: Language): SQL<string> {
  // Drizzle strips the table name from top-level columns of a single-table select. Nesting keeps it.
  const qualifiedUserId = sql`${userId}`;
  return sql`(select case when named.closed_at is null then named.full_name else ${CLOSED_ACCOUNT_NAME[language]} end
    from ${users} named where named.id = ${qualifiedUserId})`;
}

/** Builds a subquery for the time since which a user has had their current number. */
export function selectPhoneAcquiredAt(userId: string): SQL<Date> {
  return sql`(select coalesce(holder.phone_changed_at, holder.created_at) from ${users} holder where holder.id = ${userId})`;
}
