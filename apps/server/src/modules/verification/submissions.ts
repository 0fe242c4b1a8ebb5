import { commonRefusals } from '@qamariya/contracts/http';
import { type verificationEndpoints, verificationRefusals } from '@qamariya/contracts/verification';

import { getUser, lockUser, updateIdentity, type UserRow } from '#modules/identity';
import { attachFiles } from '#modules/media';
import { type Context, createId, type RouteRequest, runTransaction } from '#platform';
import { verificationCases as cases } from '#schema/verification';

import { assertAdult, listCases } from './applications';
import { deleteDraft, listMissingItems, lockDraft, releaseUnusedFiles } from './drafts';

/** Opens a review case, either the first one or a new one after a rejection. */
export function submitRegistration({
  context,
  session,
  body,
}: RouteRequest<typeof verificationEndpoints.register>): Promise<UserRow> {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, session.userId);
    if (user.kycStatus === 'verified') throw verificationRefusals.alreadyVerified();
    if (user.kycStatus === 'pending_kyc' && user.fullName !== '')
      throw commonRefusals.invalidTransition();
    assertAdult(tx, body.dob);

    await attachFiles(tx, { ownerId: user.id, visibility: 'private' }, [body.idPhotoRef]);
    await tx
      .insert(cases)
      .values({ ...body, id: createId(), userId: user.id, status: 'pending', createdAt: tx.now });
    await deleteDraft(tx, user.id);
    return updateIdentity(tx, user.id, {
      fullName: body.fullName,
      dob: body.dob,
      kycStatus: 'pending_kyc',
    });
  });
}

/** Opens a case from the draft. An undecided registration is completed and keeps its queue position. */
export function submitDraft(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const draft = await lockDraft(tx, userId);
    const [missingItem] = listMissingItems(draft);
    if (missingItem) throw verificationRefusals.itemMissing({ item: missingItem });

    const registration = (await listCases(tx, userId)).find(({ status }) => status === 'pending');
    const {
      items: _items,
      completedItems: _completedItems,
      expiresAt: _expiresAt,
      ...application
    } = draft;
    const submission = { ...application, submittedAt: tx.now };
    await tx
      .insert(cases)
      .values({
        ...submission,
        id: registration?.id ?? createId(),
        status: 'pending',
        createdAt: tx.now,
      })
      .onConflictDoUpdate({ target: cases.id, set: submission });
    await deleteDraft(tx, userId);
    if (registration) await releaseUnusedFiles(tx, registration);

    // A verified name changes only when the case is approved.
    if ((await getUser(tx, userId)).kycStatus === 'verified') return;
    await updateIdentity(tx, userId, {
      fullName: draft.fullName,
      dob: draft.dob,
      kycStatus: 'pending_kyc',
    });
  });
}
