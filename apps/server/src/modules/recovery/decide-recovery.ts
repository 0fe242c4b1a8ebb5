import type { LocalizedText } from '@qamariya/contracts/language';
import { recoveryRefusals } from '@qamariya/contracts/recovery';
import { eq } from 'drizzle-orm';

import {
  changePhone,
  eraseProfile,
  findUserByPhone,
  type LockedUser,
  lockUser,
  resetCredentials,
} from '#modules/identity';
import { appendReason, enqueueSms, sendNotice } from '#modules/notices';
import { assertCanDecide, type Decision } from '#modules/queues';
import { redirectRemittances } from '#modules/remittances';
import { type Executor, requireRow, type Transaction } from '#platform';
import { recoveries } from '#schema/recovery';

import { closePendingRecoveries, REPLACED_REASON } from './pending-recoveries';
import { eraseRecoveries } from './personal-data';

export type RecoveryRow = typeof recoveries.$inferSelect;

export async function getRecovery(executor: Executor, id: string): Promise<RecoveryRow> {
  return requireRow(await executor.select().from(recoveries).where(eq(recoveries.id, id)));
}

function describeDecision({ status, reason }: Decision): LocalizedText {
  return status === 'approved'
    ? {
        en: 'Your Qamariya account is recovered and your new PIN works. Payments open again in 24 hours.',
        ar: 'تمت استعادة حسابك في قمرية وتفعيل رمزك السري الجديد. يعود الدفع بعد 24 ساعة.',
      }
    : appendReason(
        {
          en: 'The request to recover the Qamariya account was declined',
          ar: 'رُفض طلب استعادة الحساب في قمرية',
        },
        reason
      );
}

async function claimPhone(tx: Transaction, user: LockedUser, newPhone: string): Promise<void> {
  const phoneOwner = await findUserByPhone(tx, newPhone);
  if (phoneOwner) {
    // An attempt to sign in with the new number leaves an account without a name or money.
    const { fullName } = await lockUser(tx, phoneOwner.id);
    if (fullName !== '') throw recoveryRefusals.phoneTaken();
    await eraseRecoveries(tx, phoneOwner);
    await eraseProfile(tx, phoneOwner);
  }
  await redirectRemittances(tx, user, newPhone);
  changePhone(tx, user.id, newPhone);
}

async function applyRecovery(
  tx: Transaction,
  user: LockedUser,
  recovery: RecoveryRow
): Promise<void> {
  if (recovery.phone !== user.phone) await claimPhone(tx, user, recovery.phone);
  resetCredentials(tx, recovery);
  closePendingRecoveries(tx, { userId: user.id, reason: REPLACED_REASON[user.lang] });
}

export async function decideRecovery(
  tx: Transaction,
  decision: Decision
): Promise<{ subjectUserId: string }> {
  const { id, status, reason } = decision;
  // The user lock serializes every change to that user's recoveries, so read the row again under it.
  const user = await lockUser(tx, (await getRecovery(tx, id)).userId);
  const recovery = await getRecovery(tx, id);
  assertCanDecide(decision, { isOpen: recovery.status === 'pending', involvedUserIds: [user.id] });

  await tx.update(recoveries).set({ status, reason, pinHash: '' }).where(eq(recoveries.id, id));
  if (status === 'approved') await applyRecovery(tx, user, recovery);

  const text = describeDecision(decision);
  enqueueSms(tx, { phone: recovery.phone, text: text[user.lang] });
  sendNotice(tx, { userId: user.id, kind: 'security', text, path: '/my-data/devices' });
  return { subjectUserId: user.id };
}
