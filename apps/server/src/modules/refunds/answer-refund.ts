import type { refundEndpoints } from '@qamariya/contracts/refunds';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { eq, lte } from 'drizzle-orm';

import { assertExpectedTotal, runPayment } from '#modules/ledger';
import {
  processDueRows,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Sweep,
} from '#platform';
import { refunds } from '#schema/refunds';

import { lockRefund, presentRefund, type RefundReply } from './refund-rows';
import { transitionRefund } from './transition-refund';

type AgreeToRefund = typeof refundEndpoints.agree;

export function agreeToRefund(
  request: RouteRequest<AgreeToRefund>
): Promise<RouteReply<AgreeToRefund>> {
  return runPayment(request, {
    requiresVerification: false,
    async execute(tx, trader) {
      const refund = await lockRefund(tx, request.params.id, eq(refunds.traderId, trader.id));
      assertExpectedTotal(request.body.expectedTotal, refund.traderShare, 'YER');
      const { id, orderId, status } = await transitionRefund(tx, refund, {
        action: 'agree',
        actor: 'trader',
      });
      return { id, orderId, status };
    },
  });
}

export function disputeRefund({
  context,
  session,
  params,
  body,
}: RouteRequest<typeof refundEndpoints.dispute>): Promise<RefundReply> {
  return runTransaction(context, async (tx) => {
    const refund = await lockRefund(tx, params.id, eq(refunds.traderId, session.userId));
    const disputedRefund = await transitionRefund(tx, refund, {
      action: 'dispute',
      actor: 'trader',
      note: body.reason,
    });
    return presentRefund(disputedRefund, 'trader');
  });
}

export function withdrawRefund({
  context,
  session,
  params,
}: RouteRequest<typeof refundEndpoints.withdraw>): Promise<RefundReply> {
  return runTransaction(context, async (tx) => {
    const refund = await lockRefund(tx, params.id, eq(refunds.buyerId, session.userId));
    const withdrawnRefund = await transitionRefund(tx, refund, {
      action: 'withdraw',
      actor: 'buyer',
    });
    return presentRefund(withdrawnRefund, 'buyer');
  });
}

export const unansweredRefundsSweep: Sweep = {
  name: 'escalate-unanswered-refunds',
  intervalMs: MINUTE_MS,
  run: (context) =>
    processDueRows(
      context,
      (tx) =>
        tx
          .select()
          .from(refunds)
          .where(lte(refunds.escalatesAt, tx.now))
          .limit(1)
          .for('update', { skipLocked: true }),
      (tx, refund) => transitionRefund(tx, refund, { action: 'dispute', actor: 'system' })
    ),
};
