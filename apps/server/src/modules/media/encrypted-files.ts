import { and, eq, gt, ne } from 'drizzle-orm';

import type { Context } from '#platform';
import { files } from '#schema/media';

import { isUnexpired } from './file-lifetime';

type EncryptedFile = Pick<typeof files.$inferSelect, 'id' | 'keyId'>;

const BATCH_SIZE = 200;

export function getCurrentKeyId({ keyring }: Context): string {
  return keyring.currentKeyId.toString('hex');
}

/** The key id is part of the path, so rotation never overwrites the only copy of a file. */
function getStoragePath({ id, keyId }: EncryptedFile): string {
  return `${id}/encrypted-${keyId}`;
}

export function writeEncryptedFile(context: Context, id: string, content: Buffer): Promise<void> {
  const path = getStoragePath({ id, keyId: getCurrentKeyId(context) });
  return context.fileStore.put(path, context.keyring.encrypt(content));
}

/** Decrypts a private file. The caller checks access. */
export async function readEncryptedFile(
  { keyring, fileStore }: Context,
  file: EncryptedFile
): Promise<Buffer> {
  return keyring.decrypt(Buffer.from(await fileStore.getBytes(getStoragePath(file))));
}

async function reencryptFile(context: Context, file: EncryptedFile): Promise<void> {
  await writeEncryptedFile(context, file.id, await readEncryptedFile(context, file));
  const { rowCount } = await context.db
    .update(files)
    .set({ keyId: getCurrentKeyId(context) })
    .where(eq(files.id, file.id));

  // No row means that a sweep deleted the file meanwhile, so the new copy must go too.
  if (rowCount === 0) await context.fileStore.deleteAll(file.id);
  else await context.fileStore.delete(getStoragePath(file));
}

function listOutdatedFiles(context: Context, afterId?: string): Promise<EncryptedFile[]> {
  return context.db
    .select({ id: files.id, keyId: files.keyId })
    .from(files)
    .where(
      and(
        ne(files.keyId, getCurrentKeyId(context)),
        isUnexpired(context.clock.now()),
        afterId ? gt(files.id, afterId) : undefined
      )
    )
    .orderBy(files.id)
    .limit(BATCH_SIZE);
}

/** Re-encrypts every file that is stored under an older key, and returns their count. */
export async function reencryptFiles(context: Context): Promise<number> {
  let fileCount = 0;
  let batch = await listOutdatedFiles(context);
  while (batch.length > 0) {
    for (const file of batch) await reencryptFile(context, file);
    fileCount += batch.length;
    batch = await listOutdatedFiles(context, batch.at(-1)?.id);
  }
  return fileCount;
}
