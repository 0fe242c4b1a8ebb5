import { calculateAge, getAdenDate } from '@qamariya/contracts/time';
import {
  type Application,
  applicationSchema,
  MINIMUM_AGE,
  type VerificationItem,
  verificationRefusals,
} from '@qamariya/contracts/verification';
import { desc, eq } from 'drizzle-orm';

import type { Context, Executor, Keyring, Transaction } from '#platform';
import {
  type ApplicationRow,
  verificationCases as cases,
  verificationDrafts as drafts,
} from '#schema/verification';

export type CaseRow = typeof cases.$inferSelect;

/** The items that are files, with the column that holds each file's id. */
export const FILE_ITEMS = [
  { item: 'front', column: 'idPhotoRef', mediaType: 'image' },
  { item: 'back', column: 'idBackRef', mediaType: 'image' },
  { item: 'selfie', column: 'selfieRef', mediaType: 'image' },
  { item: 'video', column: 'videoRef', mediaType: 'video' },
] as const;

export function assertAdult(tx: Transaction, dob: string): void {
  if (calculateAge(dob, getAdenDate(tx.now)) < MINIMUM_AGE) throw verificationRefusals.underage();
}

/** Decrypts the document number and drops the columns that the contract does not declare. */
export function presentApplication(keyring: Keyring, row: ApplicationRow): Application {
  const documentNumber =
    row.encryptedDocumentNumber && keyring.decrypt(row.encryptedDocumentNumber).toString();
  return applicationSchema.parse({ ...row, documentNumber });
}

/** Lists a user's cases, newest first. */
export function listCases(executor: Executor, userId: string): Promise<CaseRow[]> {
  return executor.select().from(cases).where(eq(cases.userId, userId)).orderBy(desc(cases.id));
}

export async function findDraft(
  executor: Executor,
  userId: string
): Promise<typeof drafts.$inferSelect | undefined> {
  const [draft] = await executor.select().from(drafts).where(eq(drafts.userId, userId));
  return draft;
}

/** Returns the latest approved application, or else the latest one. */
export async function findCurrentApplication(
  { db, keyring }: Context,
  userId: string
): Promise<Application | null> {
  const userCases = await listCases(db, userId);
  const currentCase = userCases.find(({ status }) => status === 'approved') ?? userCases[0];
  return currentCase ? presentApplication(keyring, currentCase) : null;
}

/** Maps the id of each file in the user's cases and draft to the item that it provides. */
export async function getItemsByFileId(
  executor: Executor,
  userId: string
): Promise<Map<string, VerificationItem>> {
  const [userCases, draft] = await Promise.all([
    listCases(executor, userId),
    findDraft(executor, userId),
  ]);
  const itemsByFileId = new Map<string, VerificationItem>();
  for (const application of [...userCases, draft]) {
    for (const { item, column } of FILE_ITEMS) {
      const fileId = application?.[column];
      if (fileId) itemsByFileId.set(fileId, item);
    }
  }
  return itemsByFileId;
}
