import type { courierEndpoints, CourierStatus } from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import type { LocalizedText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import { queueRefusals } from '@qamariya/contracts/queues';
import { and, eq } from 'drizzle-orm';

import { type AuditEvent, recordAudit } from '#modules/audit';
import { grantRole } from '#modules/identity';
import { appendReason } from '#modules/notices';
import {
  type Context,
  type RouteRequest,
  runTransaction,
  type Session,
  type Transaction,
} from '#platform';
import type { couriers } from '#schema/delivery';
import { orders } from '#schema/orders';

import { lockCourier, updateCourier } from './courier-rows';
import { dispatchJobs, unassignJob } from './dispatch';
import { lockAvailableJobs, notifyCourier } from './job-rows';

const MAX_RELEASED_JOB_COUNT = 1000;

interface CourierChange {
  fromStatuses: CourierStatus[];
  changes: Partial<typeof couriers.$inferSelect>;
  notice: LocalizedText;
  audit: Pick<AuditEvent, 'action' | 'summary' | 'detail'>;
}

function changeCourier(
  { context, session, params }: { context: Context; session: Session; params: { id: string } },
  { fromStatuses, changes, notice, audit }: CourierChange
): Promise<Record<string, never>> {
  if (params.id === session.userId) throw queueRefusals.ownCase();
  return runTransaction(context, async (tx) => {
    const { status } = await lockCourier(tx, params.id);
    if (!fromStatuses.includes(status)) throw commonRefusals.invalidTransition();
    updateCourier(tx, params.id, changes);
    if (changes.status === 'approved') grantRole(tx, params.id, 'courier');
    notifyCourier(tx, params.id, notice);
    recordAudit(tx, { ...audit, operatorId: session.userId, subjectUserId: params.id });
    return {};
  });
}

/** A job that this misses is reassigned when its pickup is overdue. */
async function releaseReadyJobs(tx: Transaction, courierId: string): Promise<void> {
  const jobs = await lockAvailableJobs(
    tx,
    and(eq(orders.courierId, courierId), eq(orders.status, 'ready')),
    MAX_RELEASED_JOB_COUNT
  );
  await dispatchJobs(
    tx,
    jobs.map((job) => unassignJob(tx, job))
  );
}

/** A suspended courier still delivers the parcels that they carry, and hands in their cash. */
export async function suspendCourier(
  request: RouteRequest<typeof courierEndpoints.suspend>
): Promise<Record<string, never>> {
  const { reason } = request.body;
  await changeCourier(request, {
    fromStatuses: ['approved'],
    changes: { status: 'suspended', onDuty: false, reason },
    notice: appendReason(
      { en: 'Your courier account was suspended', ar: 'تم إيقاف حساب المندوب الخاص بك' },
      reason
    ),
    audit: {
      action: 'couriers.suspend',
      summary: { en: 'Suspended a courier', ar: 'إيقاف مندوب' },
      detail: reason,
    },
  });
  // A second transaction, because orders are locked before couriers.
  await runTransaction(request.context, (tx) => releaseReadyJobs(tx, request.params.id));
  return {};
}

export function reinstateCourier(
  request: RouteRequest<typeof courierEndpoints.reinstate>
): Promise<Record<string, never>> {
  return changeCourier(request, {
    fromStatuses: ['suspended'],
    changes: { status: 'approved', reason: null },
    notice: { en: 'Your courier account is active again', ar: 'أُعيد تفعيل حساب المندوب الخاص بك' },
    audit: {
      action: 'couriers.reinstate',
      summary: { en: 'Reinstated a courier', ar: 'إعادة تفعيل مندوب' },
    },
  });
}

export function setCashLimit(
  request: RouteRequest<typeof courierEndpoints.setCashLimit>
): Promise<Record<string, never>> {
  const { cashLimit } = request.body;
  const summary = {
    en: `Courier cash limit set to ${formatMoney(cashLimit, 'YER', 'en')}`,
    ar: `أصبح سقف العهدة النقدية ${formatMoney(cashLimit, 'YER', 'ar')}`,
  };
  return changeCourier(request, {
    fromStatuses: ['approved', 'suspended'],
    changes: { cashLimit },
    notice: summary,
    audit: { action: 'couriers.set-cash-limit', summary },
  });
}
