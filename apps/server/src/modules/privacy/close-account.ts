import type { Language, LocalizedText } from '@qamariya/contracts/language';
import type { DeletionBlocker } from '@qamariya/contracts/privacy';

import { eraseAuditDetails } from '#modules/audit';
import type { LockedUser } from '#modules/identity';
import { enqueueReplyRedaction, lockWallets } from '#modules/ledger';
import { enqueueSms } from '#modules/notices';
import { listFormerPhones } from '#modules/recovery';
import type { DataSubject, PersonalDataPolicy, Transaction } from '#platform';

export type Policies = readonly PersonalDataPolicy[];

const YEMEN_CALLING_CODE = '+967';

const CLOSURE_MESSAGE: LocalizedText = {
  en: 'Your Qamariya account is closed and your personal data has been deleted.',
  ar: 'أُغلق حسابك في قمرية وحُذفت بياناتك الشخصية.',
};

export async function listBlockers(
  tx: Transaction,
  policies: Policies,
  user: DataSubject,
  language: Language
): Promise<DeletionBlocker[]> {
  const blockerLists = await Promise.all(
    policies.map(async (policy) => policy.listClosureBlockers?.(tx, user) ?? [])
  );
  return blockerLists.flat().map(({ code, text, path }) => ({ code, text: text[language], path }));
}

async function eraseUser(tx: Transaction, policies: Policies, user: LockedUser): Promise<void> {
  const phones = [user.phone, ...(await listFormerPhones(tx, user.id))];
  const sharedRecordIds = new Set<string>();
  for (const phone of phones) {
    const subject = { ...user, phone };
    for (const policy of policies) {
      for (const { id } of (await policy.listSharedRecords?.(tx, subject)) ?? [])
        sharedRecordIds.add(id);
      await policy.eraseData?.(tx, subject);
    }
  }

  // A bill payment holds a Yemeni number without its calling code.
  const accountNumbers = phones.map((phone) => phone.replace(YEMEN_CALLING_CODE, ''));
  enqueueReplyRedaction(tx, [user.id, ...phones, ...accountNumbers, ...sharedRecordIds]);
  eraseAuditDetails(tx, [...sharedRecordIds]);
}

/**
 * Closes the account unless something blocks it, and returns whether it did. The wallets are locked
 * first. A credit that took their lock earlier shows as a balance and blocks the closure. A later
 * one finds them closed and rolls back, so its payer keeps the money.
 */
export async function closeAccountUnlessBlocked(
  tx: Transaction,
  policies: Policies,
  user: LockedUser
): Promise<boolean> {
  await lockWallets(tx, user.id);
  const blockers = await listBlockers(tx, policies, user, user.lang);
  if (blockers.length > 0) return false;

  await eraseUser(tx, policies, user);
  enqueueSms(tx, { phone: user.phone, text: CLOSURE_MESSAGE[user.lang] });
  return true;
}
