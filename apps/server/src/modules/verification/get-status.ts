import type { VerificationStatus } from '@qamariya/contracts/verification';

import { getUser, type UserRow } from '#modules/identity';
import type { Context } from '#platform';

import { type CaseRow, findCurrentApplication, findDraft, listCases } from './applications';
import { presentDraft } from './drafts';

function getStage(user: UserRow, latestCase: CaseRow | undefined): VerificationStatus['stage'] {
  if (latestCase?.requestedItem) return 'item_requested';
  if (latestCase?.status === 'rejected') return 'rejected';
  if (latestCase?.status === 'pending' && latestCase.submittedAt) return 'in_review';
  return user.kycStatus === 'verified' ? 'verified' : 'incomplete';
}

export async function getVerificationStatus(
  context: Context,
  userId: string
): Promise<VerificationStatus> {
  const [user, [latestCase], draft, application] = await Promise.all([
    getUser(context.db, userId),
    listCases(context.db, userId),
    findDraft(context.db, userId),
    findCurrentApplication(context, userId),
  ]);
  return {
    kycStatus: user.kycStatus,
    stage: getStage(user, latestCase),
    reason: latestCase?.status === 'rejected' ? latestCase.reason : null,
    requestedItem: latestCase?.requestedItem ?? null,
    application,
    draft: draft ? presentDraft(context.keyring, draft) : null,
  };
}
