import { and, eq } from 'drizzle-orm';

import type { Context } from '#platform';
import { files } from '#schema/media';

import { readEncryptedFile } from './encrypted-files';
import { isUnexpired } from './file-lifetime';

type FileRow = typeof files.$inferSelect;

export function listOwnedFiles({ db, clock }: Context, ownerId: string): Promise<FileRow[]> {
  return db
    .select()
    .from(files)
    .where(and(eq(files.ownerId, ownerId), isUnexpired(clock.now())))
    .orderBy(files.id);
}

/** Reads a private file decrypted, or a public photo at full size. The caller checks access. */
export async function readFileContent(context: Context, file: FileRow): Promise<Buffer> {
  if (file.visibility === 'private') return readEncryptedFile(context, file);
  return Buffer.from(await context.fileStore.getBytes(`${file.id}/full`));
}
