import type { customerEndpoints } from '@qamariya/contracts/customers';
import { isolateText, localizeText } from '@qamariya/contracts/language';
import { queueRefusals } from '@qamariya/contracts/queues';
import { and, desc, eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { lockUser } from '#modules/identity';
import { listWallets, setWalletsFrozen } from '#modules/ledger';
import { sendNotice } from '#modules/notices';
import { type Executor, type RouteRequest, runTransaction } from '#platform';
import { auditEvents } from '#schema/audit';

const FREEZE = {
  action: 'customers.freeze',
  summary: { en: 'Froze a customer’s wallets', ar: 'تجميد محافظ عميل' },
  notice: { en: 'Your wallets are frozen', ar: 'تم تجميد محافظك' },
};

const UNFREEZE = {
  action: 'customers.unfreeze',
  summary: { en: 'Unfroze a customer’s wallets', ar: 'رفع التجميد عن محافظ عميل' },
  notice: { en: 'Your wallets are active again', ar: 'رُفع التجميد عن محافظك' },
};

/** Returns the reason of the latest freeze, which is stored in the audit log. */
export async function findFreezeReason(executor: Executor, userId: string): Promise<string | null> {
  const [event] = await executor
    .select({ detail: auditEvents.detail })
    .from(auditEvents)
    .where(and(eq(auditEvents.subjectUserId, userId), eq(auditEvents.action, FREEZE.action)))
    .orderBy(desc(auditEvents.createdAt))
    .limit(1);
  return event?.detail ?? null;
}

export function setCustomerFrozen({
  context,
  session,
  params: { id: userId },
  body: { frozen, reason },
}: RouteRequest<typeof customerEndpoints.setFrozen>): Promise<void> {
  if (userId === session.userId) throw queueRefusals.ownCase();
  const { action, summary, notice } = frozen ? FREEZE : UNFREEZE;

  return runTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    const wallets = await listWallets(tx, userId);
    if (wallets.every((wallet) => wallet.frozen === frozen)) return;

    setWalletsFrozen(tx, { userId, frozen });
    recordAudit(tx, {
      operatorId: session.userId,
      action,
      summary,
      subjectUserId: userId,
      detail: reason,
    });
    sendNotice(tx, {
      userId,
      kind: 'security',
      text: localizeText((language) => `${notice[language]}: ${isolateText(reason, language)}`),
      path: frozen ? '/help' : '/',
    });
  });
}
