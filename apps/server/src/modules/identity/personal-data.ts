import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { sessions, users } from '#schema/identity';

import { getUser } from './users';

export const personalData: PersonalDataPolicy = {
  name: 'profile',
  tables: [users, sessions],
  exportData: (executor, user) => getUser(executor, user.id),
  async eraseData(tx, user) {
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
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
  },
};
