import {
  type ItemValues,
  VERIFICATION_ITEMS,
  type VerificationDraft,
  type verificationEndpoints,
  verificationRefusals,
} from '@qamariya/contracts/verification';
import { eq } from 'drizzle-orm';

import { attachFiles } from '#modules/media';
import { type Keyring, requireRow, type RouteRequest, runTransaction } from '#platform';
import { type ApplicationRow, verificationDrafts as drafts } from '#schema/verification';

import { assertAdult, FILE_ITEMS } from './applications';
import { lockDraft, presentDraft, releaseUnusedFiles } from './drafts';

function encryptDocument(
  keyring: Keyring,
  { documentNumber, ...document }: ItemValues['document']
): Partial<ApplicationRow> {
  return {
    ...document,
    encryptedDocumentNumber: keyring.encrypt(documentNumber),
    documentNumberHash: keyring.computeHmac(`document:${documentNumber}`),
  };
}

export function saveItems({
  context,
  session: { userId },
  body,
}: RouteRequest<typeof verificationEndpoints.saveItems>): Promise<VerificationDraft> {
  const savedItems = VERIFICATION_ITEMS.filter((item) => body[item] !== undefined);

  return runTransaction(context, async (tx) => {
    const draft = await lockDraft(tx, userId);
    const lockedItem = savedItems.find((item) => !draft.items.includes(item));
    if (lockedItem) throw verificationRefusals.itemLocked({ item: lockedItem });
    if (body.identity) assertAdult(tx, body.identity.dob);

    const changes: Partial<ApplicationRow> = {
      ...body.identity,
      ...body.residence,
      ...(body.document && encryptDocument(context.keyring, body.document)),
    };
    for (const { item, column, mediaType } of FILE_ITEMS) {
      const fileId = body[item];
      if (fileId === undefined) continue;
      await attachFiles(tx, { ownerId: userId, visibility: 'private', mediaType }, [fileId]);
      changes[column] = fileId;
    }

    const completedItems = [...new Set([...draft.completedItems, ...savedItems])];
    const savedDraft = requireRow(
      await tx
        .update(drafts)
        .set({ ...changes, completedItems })
        .where(eq(drafts.userId, userId))
        .returning()
    );
    await releaseUnusedFiles(tx, draft);
    return presentDraft(context.keyring, savedDraft);
  });
}
