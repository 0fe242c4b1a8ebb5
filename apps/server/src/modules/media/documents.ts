import { commonRefusals } from '@qamariya/contracts/http';
import { and, eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { type Context, type FileReply, requireRow, runTransaction, type Session } from '#platform';
import { files } from '#schema/media';

import { getCurrentKeyId, readEncryptedFile, writeEncryptedFile } from './encrypted-files';
import { isUnexpired, registerFile } from './file-lifetime';
import { transcodePhoto } from './transcode-photo';
import { validateVideo } from './validate-video';

export const DOCUMENT_VIEW_ACTION = 'document.view';

const MAX_DOCUMENT_EDGE = 2000;

/** Stores `content` as it is, encrypted, and returns its id. The caller validates it. */
export async function savePrivateFile(
  context: Context,
  { content, ...file }: { ownerId: string; contentType: string; content: Buffer }
): Promise<string> {
  const keyId = getCurrentKeyId(context);
  const id = await registerFile(context, { ...file, visibility: 'private', keyId }, content);
  await writeEncryptedFile(context, id, content);
  return id;
}

/** Stores a private photo, encrypted, and returns its id. */
export async function saveDocumentPhoto(
  context: Context,
  ownerId: string,
  bytes: Buffer
): Promise<string> {
  const content = await transcodePhoto(bytes, MAX_DOCUMENT_EDGE, (image) =>
    image.jpeg({ quality: 85 })
  );
  return savePrivateFile(context, { ownerId, contentType: 'image/jpeg', content });
}

/** Stores a private video, encrypted, and returns its id. */
export async function saveVideo(
  context: Context,
  ownerId: string,
  content: Buffer
): Promise<string> {
  const { contentType } = await validateVideo(content);
  return savePrivateFile(context, { ownerId, contentType, content });
}

/** Serves a private file to its owner or to an operator, and records an operator's view. */
export async function viewDocument(
  context: Context,
  session: Session,
  id: string
): Promise<FileReply> {
  const { ownerId, contentType, keyId } = requireRow(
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
        action: DOCUMENT_VIEW_ACTION,
        summary: { en: 'Viewed a document', ar: 'اطّلاع على وثيقة' },
        subjectUserId: ownerId,
        refId: id,
      })
    );
  }
  return { contentType, content: await readEncryptedFile(context, { id, keyId }) };
}
