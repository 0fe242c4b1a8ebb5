import { courierQueue, type CourierStatus } from '@qamariya/contracts/delivery';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { commonRefusals } from '@qamariya/contracts/http';
import type { Language, LocalizedText } from '@qamariya/contracts/language';
import type { CaseStatus, queueCaseSchema } from '@qamariya/contracts/queues';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserSearch, grantRole, lockUser } from '#modules/identity';
import { appendReason } from '#modules/notices';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  type Decision,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue } from '#platform';
import { couriers } from '#schema/delivery';
import { users } from '#schema/identity';

import { findCourier, lockCourier, updateCourier } from './courier-rows';
import { notifyCourier } from './job-rows';

const SUBTITLE_GOVERNORATE_COUNT = 2;
const SUSPENDED_LABEL: LocalizedText = { en: 'Suspended', ar: 'موقوف' };

/** A suspended courier's application stays approved. */
const CASE_STATUS_BY_COURIER_STATUS: Record<CourierStatus, CaseStatus> = {
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
  suspended: 'approved',
};

const caseColumns: CaseColumns = {
  id: couriers.applicationId,
  createdAt: couriers.appliedAt,
  isOpen: eq(couriers.status, 'pending'),
};

function buildCase(
  courier: typeof couriers.$inferSelect,
  fullName: string,
  language: Language
): z.output<typeof queueCaseSchema> {
  const { id, status, reason, governorates, appliedAt } = courier;
  const names = governorates
    .slice(0, SUBTITLE_GOVERNORATE_COUNT)
    .map((code) => GOVERNORATE_NAMES[code][language]);
  const area = names.join(' · ') + (governorates.length > names.length ? '…' : '');
  return {
    id,
    title: fullName,
    subtitle: status === 'suspended' ? SUSPENDED_LABEL[language] : area,
    status: CASE_STATUS_BY_COURIER_STATUS[status],
    reason,
    createdAt: appliedAt,
  };
}

function describeDecision({ status, reason }: Decision): LocalizedText {
  return status === 'approved'
    ? {
        en: 'You are now a courier. Go on duty to receive jobs',
        ar: 'تم اعتمادك مندوباً. فعّل حالة «متاح» لتصلك المهام',
      }
    : appendReason(
        { en: 'Your courier application was not accepted', ar: 'لم يُقبل طلب انضمامك للمندوبين' },
        reason
      );
}

export const applicationQueue: Queue = createQueue(courierQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select({ courier: couriers, fullName: users.fullName })
      .from(couriers)
      .innerJoin(users, eq(users.id, couriers.id))
      .where(and(buildCaseFilter(caseColumns, query), buildUserSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const page = buildPage(rows, query.limit, ({ courier }) => courier.applicationId);
    return {
      ...page,
      items: page.items.map(({ courier, fullName }) => buildCase(courier, fullName, language)),
    };
  },

  async get({ db }, id, { language }) {
    const [[courier], details] = await Promise.all([
      db.select().from(couriers).where(eq(couriers.id, id)),
      findCourier(db, id),
    ]);
    if (!courier || !details) throw commonRefusals.notFound();
    return { ...buildCase(courier, details.fullName, language), subtitle: null, details };
  },

  async decide(tx, decision) {
    const { id, status, reason } = decision;
    await lockUser(tx, id);
    const courier = await lockCourier(tx, id);
    assertCanDecide(decision, { isOpen: courier.status === 'pending', involvedUserIds: [id] });

    updateCourier(tx, id, { status, reason });
    if (status === 'approved') grantRole(tx, id, 'courier');
    notifyCourier(tx, id, describeDecision(decision));
    return { subjectUserId: id };
  },
});
