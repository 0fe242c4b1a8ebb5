import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { deletionRequests as requests } from '#schema/privacy';

export const personalData: PersonalDataPolicy = {
  name: 'deletion-requests',
  tables: [requests],
  exportData: (executor, user) =>
    executor.select().from(requests).where(eq(requests.userId, user.id)),
  eraseData: (tx, user) =>
    tx.update(requests).set({ reason: null }).where(eq(requests.userId, user.id)),
};
