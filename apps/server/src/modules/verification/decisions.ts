import type { LocalizedText } from '@qamariya/contracts/language';
import {
  VERIFICATION_ITEM_NAMES,
  type verificationEndpoints,
  type VerificationItem,
  verificationRefusals,
} from '@qamariya/contracts/verification';
import { eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { type LockedUser, lockUser, updateIdentity } from '#modules/identity';
import { appendReason, sendNotice } from '#modules/notices';
import { assertCanDecide, type Decision } from '#modules/queues';
import { requireRow, type RouteRequest, runTransaction, type Transaction } from '#platform';
import { verificationCases as cases, verificationDrafts as drafts } from '#schema/verification';

import { type CaseRow, findDraft, listCases } from './applications';
import { deleteUnusedDraft, REGISTRATION_ITEMS } from './drafts';

/** Changes whenever the applicant submits, so that no operator decides on content they did not see. */
export function getCaseVersion({ submittedAt, createdAt }: CaseRow): string {
  return (submittedAt ?? createdAt).toISOString();
}

async function closeCase(
  tx: Transaction,
  decision: Decision & { requestedItem?: VerificationItem }
): Promise<{ user: LockedUser; closedCase: CaseRow }> {
  const { id: userId, status, reason, requestedItem, version } = decision;
  const user = await lockUser(tx, userId);
  const latestCase = requireRow(await listCases(tx, userId));
  assertCanDecide(decision, { isOpen: latestCase.status === 'pending', involvedUserIds: [userId] });
  if (version !== undefined && version !== getCaseVersion(latestCase))
    throw verificationRefusals.caseChanged();

  tx.defer(
    tx
      .update(cases)
      .set({ status, reason, requestedItem, decidedAt: tx.now })
      .where(eq(cases.id, latestCase.id))
  );
  return { user, closedCase: latestCase };
}

/** A draft that was started before the decision must provide `items` again. */
async function reopenDraftItems(
  tx: Transaction,
  userId: string,
  items: readonly VerificationItem[]
): Promise<void> {
  const draft = await findDraft(tx, userId);
  if (!draft) return;
  const completedItems = draft.completedItems.filter((item) => !items.includes(item));
  tx.defer(tx.update(drafts).set({ completedItems }).where(eq(drafts.userId, userId)));
}

function notifyApplicant(tx: Transaction, userId: string, text: LocalizedText): void {
  sendNotice(tx, { userId, kind: 'account', text, path: '/verification' });
}

export async function approveCase(tx: Transaction, decision: Decision): Promise<void> {
  const { userId, fullName, dob, country } = (await closeCase(tx, decision)).closedCase;
  await updateIdentity(tx, userId, {
    fullName,
    dob,
    country: country ?? undefined,
    kycStatus: 'verified',
  });
  notifyApplicant(tx, userId, {
    en: 'Your identity is verified. Every service is now open to you',
    ar: 'تم توثيق هويتك، وأصبحت كل الخدمات متاحة لك',
  });
}

export async function rejectCase(tx: Transaction, decision: Decision): Promise<void> {
  const { user } = await closeCase(tx, decision);
  if (user.kycStatus !== 'verified') await updateIdentity(tx, user.id, { kycStatus: 'rejected' });
  await reopenDraftItems(tx, user.id, REGISTRATION_ITEMS);
  notifyApplicant(
    tx,
    user.id,
    appendReason(
      { en: 'We could not accept your identity documents', ar: 'تعذّر قبول وثائق هويتك' },
      decision.reason
    )
  );
}

export function requestItem({
  context,
  session,
  params,
  body,
}: RouteRequest<typeof verificationEndpoints.requestItem>): Promise<void> {
  const { item, reason, version } = body;
  const itemName = VERIFICATION_ITEM_NAMES[item];
  const operatorId = session.userId;

  return runTransaction(context, async (tx) => {
    const { user } = await closeCase(tx, {
      id: params.id,
      operatorId,
      status: 'rejected',
      reason,
      version,
      requestedItem: item,
    });
    await deleteUnusedDraft(tx, user.id);
    await reopenDraftItems(tx, user.id, [item]);
    notifyApplicant(
      tx,
      user.id,
      appendReason(
        {
          en: `To verify your identity, we need one item again. ${itemName.en}`,
          ar: `لتوثيق هويتك نحتاج إلى إعادة خطوة واحدة. ${itemName.ar}`,
        },
        reason
      )
    );
    recordAudit(tx, {
      operatorId,
      action: 'kyc.item_requested',
      summary: {
        en: `Identity: asked again (${itemName.en})`,
        ar: `توثيق الهوية: طلب إعادة (${itemName.ar})`,
      },
      subjectUserId: user.id,
      refId: user.id,
      detail: reason,
    });
  });
}
