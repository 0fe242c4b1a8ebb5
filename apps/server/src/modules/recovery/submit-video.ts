import type { LocalizedText } from '@qamariya/contracts/language';
import { type recoveryEndpoints, recoveryRefusals } from '@qamariya/contracts/recovery';
import { and, eq, gt } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import { attachFiles, saveVideo } from '#modules/media';
import { enqueueSms, sendNotice } from '#modules/notices';
import { createId, hashSha256, type RouteRequest, runTransaction } from '#platform';
import { recoveries, recoveryChallenges } from '#schema/recovery';

import { closePendingRecoveries, REPLACED_REASON } from './pending-recoveries';

const OWNER_ALERT: LocalizedText = {
  en: 'We received a request to recover your Qamariya account. If this was not you, cancel it in the app under My data.',
  ar: 'وصلنا طلب لاستعادة حسابك في قمرية. إن لم تكن أنت فألغِه من صفحة «بياناتي» في التطبيق.',
};

/** Stores the video of a challenge, opens its review case and alerts the account's owner. */
export async function submitVideo({
  context,
  body,
  file,
}: RouteRequest<typeof recoveryEndpoints.submitVideo>): Promise<void> {
  const matchesToken = and(
    eq(recoveryChallenges.tokenHash, hashSha256(body.token)),
    gt(recoveryChallenges.expiresAt, context.clock.now())
  );
  const [challenge] = await context.db.select().from(recoveryChallenges).where(matchesToken);
  if (!challenge) throw recoveryRefusals.expired();
  // A retry after a lost reply succeeds without opening a second case.
  if (challenge.isSubmitted) return;
  const videoRef = await saveVideo(context, challenge.userId, file);

  await runTransaction(context, async (tx) => {
    const user = await lockUser(tx, challenge.userId);
    await attachFiles(tx, { ownerId: user.id, visibility: 'private', mediaType: 'video' }, [
      videoRef,
    ]);
    closePendingRecoveries(tx, {
      userId: user.id,
      phone: challenge.phone,
      reason: REPLACED_REASON[user.lang],
    });
    tx.defer(
      tx.update(recoveryChallenges).set({ isSubmitted: true, pinHash: '' }).where(matchesToken)
    );
    tx.deferInsert(recoveries, [
      { ...challenge, id: createId(), videoRef, status: 'pending', createdAt: tx.now },
    ]);

    enqueueSms(tx, { phone: user.phone, text: OWNER_ALERT[user.lang] });
    sendNotice(tx, { userId: user.id, kind: 'security', text: OWNER_ALERT, path: '/my-data' });
  });
}
