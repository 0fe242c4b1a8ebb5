import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { files } from '#schema/media';

export const personalData: PersonalDataPolicy = {
  name: 'files',
  tables: [files],
  exportData: (executor, user) =>
    executor
      .select({ id: files.id, contentType: files.contentType, createdAt: files.createdAt })
      .from(files)
      .where(eq(files.ownerId, user.id)),
  eraseData: (tx, user) =>
    tx.update(files).set({ expiresAt: tx.now }).where(eq(files.ownerId, user.id)),
};
