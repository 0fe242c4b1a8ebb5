import { commonRefusals } from '@qamariya/contracts/http';
import { and, eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { type Context, type FileReply, requireRow, runTransaction, type Session } from '#platform';
import { files } from '#schema/media';

import { isUnexpired, registerFile } from './file-lifetime';
import { transcodePhoto } from './transcode-photo';

const MAX_DOCUMENT_EDGE = 2000;

/** Stores a private photo, encrypted, and returns its id. */
export async function saveDocumentPhoto(
  context: Context,
  ownerId: string,
  bytes: Buffer
): Promise<string> {
  const content = await transcodePhoto(bytes, MAX_DOCUMENT_EDGE, (image) =>
    image.jpeg({ quality: 85 })
  );
  const id = await registerFile(
    context,
    { ownerId, visibility: 'private', contentType: 'image/jpeg' },
    bytes
  );
  await context.fileStore.put(`${id}/encrypted`, context.keyring.encrypt(content));
  return id;
}

/** Decrypts a private file. The caller checks access. */
export async function readDocument({ keyring, fileStore }: Context, id: string): Promise<Buffer> {
  return keyring.decrypt(Buffer.from(await fileStore.getBytes(`${id}/encrypted`)));
}

/** Serves a private file to its owner or to an operator, and records an operator's view. */
export async function viewDocument(
  context: Context,
  session: Session,
  id: string
): Promise<FileReply> {
  const { ownerId, contentType } = requireRow(
    await context.db
      .select()
      .from(files)
      .where(
        and(eq(files.id, id), eq(files.visibility, 'private'), isUnexpired(context.clock.now()))
      )
  );
  if (ownerId !== session.userId) {
    if (!session.roles.includes('operator')) throw commonRefusals.notFound();
    await runTransaction(context, (tx) =>
      recordAudit(tx, {
        operatorId: session.userId,
        action: 'document.view',
        summary: { en: 'Viewed a document', ar: 'اطّلاع على وثيقة' },
        subjectUserId: ownerId,
        refId: id,
      })
    );
  }
  return { contentType, content: await readDocument(context, id) };
}
