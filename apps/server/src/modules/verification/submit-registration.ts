import { commonRefusals } from '@qamariya/contracts/http';
import { calculateAge, getAdenDate } from '@qamariya/contracts/time';
import {
  MINIMUM_AGE,
  type verificationEndpoints,
  verificationRefusals,
} from '@qamariya/contracts/verification';
import { desc, eq } from 'drizzle-orm';

import { getUser, lockUser, updateIdentity, type UserRow } from '#modules/identity';
import { attachFiles } from '#modules/media';
import {
  createId,
  type Executor,
  type RouteReply,
  type RouteRequest,
  runTransaction,
} from '#platform';
import { verificationCases } from '#schema/verification';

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
    if (calculateAge(body.dob, getAdenDate(tx.now)) < MINIMUM_AGE)
      throw verificationRefusals.underage();

    await attachFiles(tx, { ownerId: user.id, visibility: 'private' }, [body.idPhotoRef]);
    tx.defer(
      tx
        .insert(verificationCases)
        .values({ ...body, id: createId(), userId: user.id, status: 'pending', createdAt: tx.now })
    );
    return updateIdentity(tx, user.id, {
      fullName: body.fullName,
      dob: body.dob,
      kycStatus: 'pending_kyc',
    });
  });
}

export async function getVerificationStatus(
  executor: Executor,
  userId: string
): Promise<RouteReply<typeof verificationEndpoints.getStatus>> {
  const [{ kycStatus }, [latestCase]] = await Promise.all([
    getUser(executor, userId),
    executor
      .select()
      .from(verificationCases)
      .where(eq(verificationCases.userId, userId))
      .orderBy(desc(verificationCases.id))
      .limit(1),
  ]);
  return { kycStatus, reason: latestCase?.status === 'rejected' ? latestCase.reason : null };
}
