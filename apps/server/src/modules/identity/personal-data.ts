import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy, Transaction } from '#platform';
import { consentRecords, devices, sessions, users } from '#schema/identity';

import { isLastOperator } from './roles';
import { consumeSignInCode } from './sign-in-codes';
import { getUser } from './users';

/** Erases the profile and frees its number. */
export async function eraseProfile(
  tx: Transaction,
  user: { id: string; phone: string }
): Promise<void> {
  consumeSignInCode(tx, user.phone);
  await tx.delete(sessions).where(eq(sessions.userId, user.id));
  await tx.delete(devices).where(eq(devices.userId, user.id));
  await tx.delete(consentRecords).where(eq(consentRecords.userId, user.id));
  await tx
    .update(users)
    .set({
      phone: '',
      fullName: '',
      foldedName: '',
      dob: null,
      country: 'ZZ',
      roles: [],
      pinHash: '',
      closedAt: tx.now,
    })
    .where(eq(users.id, user.id));
}

export const personalData: PersonalDataPolicy = {
  name: 'profile',
  tables: [users, sessions, devices, consentRecords],
  exportData: async (executor, user) => ({
    account: await getUser(executor, user.id),
    devices: await executor.select().from(devices).where(eq(devices.userId, user.id)),
    consents: await executor
      .select()
      .from(consentRecords)
      .where(eq(consentRecords.userId, user.id)),
  }),
  async listClosureBlockers(tx, user) {
    const text = { en: 'Appoint another operator first', ar: 'عيّن موظفاً آخر أولاً' };
    return (await isLastOperator(tx, user.id))
      ? [{ code: 'last_operator', text, path: '/admin/customers' }]
      : [];
  },
  eraseData: eraseProfile,
};
