import { SHOP_TRANSITIONS, type ShopAction } from '@qamariya/contracts/catalog';
import type { LocalizedText } from '@qamariya/contracts/language';
import { getNextState } from '@qamariya/contracts/state-machine';
import { eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { grantRole } from '#modules/identity';
import { appendReason, sendNotice } from '#modules/notices';
import { assertCanDecide } from '#modules/queues';
import { type Context, requireRow, type Transaction } from '#platform';
import { shops } from '#schema/catalog';

import { runCatalogEdit } from './search/search-cache';
import { selectShops, type ShopRow } from './shops';

interface ShopDecision {
  id: string;
  operatorId: string;
  action: Exclude<ShopAction, 'reapply' | 'edit'>;
  reason: string | null;
}

const DECISION_NOTICES: Record<ShopDecision['action'], (reason: string | null) => LocalizedText> = {
  approve: () => ({
    en: 'Your shop is approved. Add your first product',
    ar: 'تمت الموافقة على متجرك. أضف أول منتجاتك',
  }),
  reject: (reason) =>
    appendReason(
      { en: 'Your shop application was not approved', ar: 'لم تتم الموافقة على طلب متجرك' },
      reason
    ),
  suspend: (reason) =>
    appendReason(
      {
        en: 'Your shop is suspended. You can still finish its open orders. Reason',
        ar: 'أُوقف متجرك، ويمكنك إكمال طلباته المفتوحة. السبب',
      },
      reason
    ),
  reinstate: () => ({ en: 'Your shop is no longer suspended', ar: 'رُفع الإيقاف عن متجرك' }),
};

const SUSPENSION_SUMMARIES = {
  suspend: { en: 'Shop suspended', ar: 'إيقاف متجر' },
  reinstate: { en: 'Shop reinstated', ar: 'رفع الإيقاف عن متجر' },
};

/** Applies an operator's action, notifies the owner and returns the owner's id. */
export async function applyDecision(tx: Transaction, decision: ShopDecision): Promise<string> {
  const { id, action, reason } = decision;
  const { ownerId, status: from } = requireRow(
    await tx.select().from(shops).where(eq(shops.id, id)).for('no key update')
  );
  const decidesApplication = action === 'approve' || action === 'reject';
  assertCanDecide(decision, {
    isOpen: !decidesApplication || from === 'pending',
    involvedUserIds: [ownerId],
  });

  const status = getNextState(SHOP_TRANSITIONS, { from, action, actor: 'operator' });
  await tx
    .update(shops)
    .set({ status, reason: status === 'approved' ? null : reason })
    .where(eq(shops.id, id));
  if (status === 'approved') grantRole(tx, ownerId, 'trader');
  sendNotice(tx, {
    userId: ownerId,
    kind: 'shop',
    text: DECISION_NOTICES[action](reason),
    path: action === 'reject' ? '/shop/apply' : '/shop',
  });
  return ownerId;
}

export function changeSuspension(
  context: Context,
  decision: ShopDecision & { action: keyof typeof SUSPENSION_SUMMARIES }
): Promise<ShopRow> {
  return runCatalogEdit(context, async (tx) => {
    const ownerId = await applyDecision(tx, decision);
    recordAudit(tx, {
      operatorId: decision.operatorId,
      action: `shops.${decision.action}`,
      summary: SUSPENSION_SUMMARIES[decision.action],
      subjectUserId: ownerId,
      refId: decision.id,
      detail: decision.reason ?? undefined,
    });
    return requireRow(await selectShops(tx, eq(shops.id, decision.id), 'operator'));
  });
}
