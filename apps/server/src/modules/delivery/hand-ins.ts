import { type courierCashEndpoints, deliveryRefusals } from '@qamariya/contracts/delivery';
import { formatMoney } from '@qamariya/contracts/money';
import { queueRefusals } from '@qamariya/contracts/queues';

import { recordAudit } from '#modules/audit';
import { getActiveBranch } from '#modules/branches';
import { assertExpectedTotal, postEntries, runIdempotent, runPayment } from '#modules/ledger';
import type { RouteRequest, Transaction } from '#platform';

import { recordCashMovement } from './cash-movements';
import { lockCourier } from './courier-rows';
import { notifyCourier } from './job-rows';

/** Takes the amount into the till of `branchId`, or else from the courier's wallet. */
async function recordHandIn(
  tx: Transaction,
  { courierId, amount, branchId }: { courierId: string; amount: number; branchId?: string }
): Promise<{ id: string }> {
  const { cashInHand } = await lockCourier(tx, courierId);
  if (amount > cashInHand) throw deliveryRefusals.handInExceedsCash({ cashInHand });

  const id = recordCashMovement(tx, {
    kind: branchId ? 'branch_hand_in' : 'wallet_hand_in',
    courierId,
    branchId,
    amount: -amount,
  });
  postEntries(tx, {
    kind: 'hand_in',
    refId: id,
    currency: 'YER',
    entries: [
      { account: branchId ? 'till' : 'wallet', ownerId: branchId ?? courierId, amount: -amount },
      { account: 'courier_cash', ownerId: courierId, amount },
    ],
  });
  return { id };
}

export function handInFromWallet(
  request: RouteRequest<typeof courierCashEndpoints.handInFromWallet>
): Promise<{ id: string }> {
  const { amount, expectedTotal } = request.body;
  return runPayment(request, {
    // A courier whose verification has lapsed must still be able to pay their debt.
    requiresVerification: false,
    execute(tx, courier) {
      assertExpectedTotal(expectedTotal, amount, 'YER');
      return recordHandIn(tx, { courierId: courier.id, amount });
    },
  });
}

export function handInAtBranch(
  request: RouteRequest<typeof courierCashEndpoints.handInAtBranch>
): Promise<{ id: string }> {
  const courierId = request.params.id;
  const { amount, branchId } = request.body;

  return runIdempotent(request, {
    async execute(tx, operator) {
      if (operator.id === courierId) throw queueRefusals.ownCase();
      const { name } = await getActiveBranch(tx, branchId);
      const handIn = await recordHandIn(tx, { courierId, amount, branchId });
      const summary = {
        en: `${formatMoney(amount, 'YER', 'en')} of delivery cash was handed in at ${name.en}`,
        ar: `تم توريد ${formatMoney(amount, 'YER', 'ar')} من عهدة التوصيل في ${name.ar}`,
      };
      notifyCourier(tx, courierId, summary, `/courier/hand-ins/${handIn.id}`);
      recordAudit(tx, {
        operatorId: operator.id,
        action: 'couriers.hand-in',
        summary,
        subjectUserId: courierId,
        refId: handIn.id,
      });
      return handIn;
    },
  });
}
