import { mediaRefusals } from '@qamariya/contracts/media';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@qamariya/contracts/time';
import { and, eq, gt, inArray, isNull, like, lte, or, type SQL } from 'drizzle-orm';

import { type Context, createId, hashSha256, type Sweep, type Transaction } from '#platform';
import { files } from '#schema/media';

interface FileRequirements extends Pick<typeof files.$inferSelect, 'ownerId' | 'visibility'> {
  /** Defaults to `image`. */
  mediaType?: 'image' | 'video';
}

const UNATTACHED_LIFETIME_MS = 2 * DAY_MS;

/** Records an upload. It is deleted after `UNATTACHED_LIFETIME_MS` unless it is attached. */
export async function registerFile(
  { db, clock }: Context,
  file: Pick<typeof files.$inferInsert, 'ownerId' | 'visibility' | 'contentType' | 'keyId'>,
  uploadedBytes: Buffer
): Promise<string> {
  const id = createId();
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, UNATTACHED_LIFETIME_MS);
  await db
    .insert(files)
    .values({ ...file, id, contentHash: hashSha256(uploadedBytes), createdAt, expiresAt });
  return id;
}

/** Marks uploads as referenced by a record. Refuses ids that `ownerId` did not upload. */
export async function attachFiles(
  tx: Transaction,
  { ownerId, visibility, mediaType = 'image' }: FileRequirements,
  fileIds: readonly string[]
): Promise<void> {
  if (fileIds.length === 0) return;
  const attachedFiles = await tx
    .update(files)
    .set({ expiresAt: null })
    .where(
      and(
        inArray(files.id, fileIds),
        eq(files.ownerId, ownerId),
        eq(files.visibility, visibility),
        like(files.contentType, `${mediaType}/%`),
        isUnexpired(tx.now)
      )
    )
    .returning({ id: files.id });
  if (attachedFiles.length !== new Set(fileIds).size) throw mediaRefusals.fileMissing();
}

/** Marks files for deletion by the next sweep. */
export function releaseFiles(tx: Transaction, fileIds: readonly string[]): void {
  tx.defer(tx.update(files).set({ expiresAt: tx.now }).where(inArray(files.id, fileIds)));
}

export function isUnexpired(now: Date): SQL | undefined {
  return or(isNull(files.expiresAt), gt(files.expiresAt, now));
}

export const expiredFilesSweep: Sweep = {
  name: 'delete-expired-files',
  intervalMs: MINUTE_MS,
  async run({ db, clock, fileStore }) {
    const expiredFiles = await db
      .select({ id: files.id })
      .from(files)
      .where(lte(files.expiresAt, clock.now()))
      .limit(1000);
    for (const { id } of expiredFiles) {
      await fileStore.deleteAll(id);
      await db.delete(files).where(eq(files.id, id));
    }
  },
};
