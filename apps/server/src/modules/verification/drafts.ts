import { addMilliseconds, DAY_MS, HOUR_MS } from '@qamariya/contracts/time';
import {
  SPOKEN_DIGIT_COUNT,
  VERIFICATION_ITEMS,
  type VerificationDraft,
  type VerificationItem,
  verificationRefusals,
} from '@qamariya/contracts/verification';
import { eq, lte } from 'drizzle-orm';

import { assertRegistered, lockUser } from '#modules/identity';
import { releaseFiles } from '#modules/media';
import {
  type Context,
  generateCode,
  type Keyring,
  processDueRows,
  requireRow,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { verificationDrafts as drafts } from '#schema/verification';

import {
  type CaseRow,
  FILE_ITEMS,
  findDraft,
  getItemsByFileId,
  listCases,
  presentApplication,
} from './applications';

type DraftRow = typeof drafts.$inferSelect;
type InitialValues = Partial<DraftRow> & Pick<DraftRow, 'items' | 'completedItems'>;

const DRAFT_LIFETIME_MS = 14 * DAY_MS;
export const REGISTRATION_ITEMS: VerificationItem[] = ['identity', 'front'];
const NO_FILES = { idPhotoRef: null, idBackRef: null, selfieRef: null, videoRef: null };

/** A passport has no back, unless an operator asks for exactly that item. */
function listRequiredItems({ items, documentType }: DraftRow): VerificationItem[] {
  const skipsBack = documentType === 'passport' && items.length > 1;
  return skipsBack ? items.filter((item) => item !== 'back') : items;
}

export function listMissingItems(draft: DraftRow): VerificationItem[] {
  return listRequiredItems(draft).filter((item) => !draft.completedItems.includes(item));
}

export function presentDraft(keyring: Keyring, draft: DraftRow): VerificationDraft {
  return {
    ...presentApplication(keyring, draft),
    items: listRequiredItems(draft),
    missingItems: listMissingItems(draft),
  };
}

function buildInitialValues(latestCase: CaseRow | undefined): InitialValues {
  const spokenDigits = generateCode(SPOKEN_DIGIT_COUNT);
  if (latestCase?.requestedItem) {
    const item = latestCase.requestedItem;
    return {
      ...latestCase,
      ...(item === 'video' && { spokenDigits }),
      items: [item],
      completedItems: [],
    };
  }
  if (latestCase?.status !== 'pending') {
    return {
      ...latestCase,
      ...NO_FILES,
      spokenDigits,
      items: [...VERIFICATION_ITEMS],
      completedItems: [],
    };
  }
  if (latestCase.submittedAt) throw verificationRefusals.reviewInProgress();
  return {
    ...latestCase,
    spokenDigits,
    items: [...VERIFICATION_ITEMS],
    completedItems: REGISTRATION_ITEMS,
  };
}

/** Starts a draft from the latest case, or returns the draft in progress. */
export function startDraft(context: Context, userId: string): Promise<VerificationDraft> {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, userId);
    assertRegistered(user);
    const [existingDraft, [latestCase]] = await Promise.all([
      findDraft(tx, userId),
      listCases(tx, userId),
    ]);
    if (existingDraft) return presentDraft(context.keyring, existingDraft);

    const expiresAt = addMilliseconds(tx.now, DRAFT_LIFETIME_MS);
    const values = {
      fullName: user.fullName,
      ...buildInitialValues(latestCase),
      userId,
      expiresAt,
    };
    return presentDraft(
      context.keyring,
      requireRow(await tx.insert(drafts).values(values).returning())
    );
  });
}

/** Locks the user, as decisions do, and then the draft, as the sweep does. */
export async function lockDraft(tx: Transaction, userId: string): Promise<DraftRow> {
  await lockUser(tx, userId);
  return requireRow(await tx.select().from(drafts).where(eq(drafts.userId, userId)).for('update'));
}

/** Releases each file of `replacedRow` to which no case or draft refers any longer. */
export async function releaseUnusedFiles(
  tx: Transaction,
  replacedRow: DraftRow | CaseRow
): Promise<void> {
  const usedFiles = await getItemsByFileId(tx, replacedRow.userId);
  const fileIds = FILE_ITEMS.flatMap(({ column }) => replacedRow[column] ?? []);
  releaseFiles(
    tx,
    fileIds.filter((id) => !usedFiles.has(id))
  );
}

/** Deletes a draft that the user opened and left without adding to the registration. */
export async function deleteUnusedDraft(tx: Transaction, userId: string): Promise<void> {
  const draft = await findDraft(tx, userId);
  if (draft?.completedItems.every((item) => REGISTRATION_ITEMS.includes(item)))
    await deleteDraft(tx, userId);
}

export async function deleteDraft(tx: Transaction, userId: string): Promise<void> {
  const [draft] = await tx.delete(drafts).where(eq(drafts.userId, userId)).returning();
  if (draft) await releaseUnusedFiles(tx, draft);
}

export const expiredDraftsSweep: Sweep = {
  name: 'delete-expired-verification-drafts',
  intervalMs: HOUR_MS,
  run: (context) =>
    processDueRows(
      context,
      (tx) =>
        tx
          .select()
          .from(drafts)
          .where(lte(drafts.expiresAt, tx.now))
          .limit(1)
          .for('update', { skipLocked: true }),
      (tx, { userId }) => deleteDraft(tx, userId)
    ),
};
