import type { Language } from '@qamariya/contracts/language';
import type { queueCaseSchema } from '@qamariya/contracts/queues';
import { recoveryQueue } from '@qamariya/contracts/recovery';
import { formatPhone } from '@qamariya/contracts/text';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserSearch, getUser } from '#modules/identity';
import {
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { findCurrentApplication, recordIdentityView } from '#modules/verification';
import { buildPage, type Queue } from '#platform';
import { users } from '#schema/identity';
import { recoveries } from '#schema/recovery';

import { decideRecovery, getRecovery, type RecoveryRow } from './decide-recovery';
import { isPending } from './pending-recoveries';

const FORGOTTEN_PIN = { en: 'Forgotten PIN', ar: 'نسيان الرمز السري' };
const LOST_PHONE = { en: 'Lost phone number', ar: 'فقدان رقم الهاتف' };

const caseColumns: CaseColumns = {
  id: recoveries.id,
  createdAt: recoveries.createdAt,
  isOpen: isPending,
};

function getNewPhone({ phone, accountPhone }: RecoveryRow): string | null {
  return phone === accountPhone ? null : phone;
}

function presentCase(
  recovery: RecoveryRow,
  fullName: string,
  language: Language
): z.output<typeof queueCaseSchema> {
  const { id, status, reason, createdAt, accountPhone } = recovery;
  const subtitle = (getNewPhone(recovery) ? LOST_PHONE : FORGOTTEN_PIN)[language];
  return { id, title: fullName || formatPhone(accountPhone), subtitle, status, reason, createdAt };
}

export const queue: Queue = createQueue(recoveryQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select({ recovery: recoveries, fullName: users.fullName })
      .from(recoveries)
      .innerJoin(users, eq(users.id, recoveries.userId))
      .where(and(buildCaseFilter(caseColumns, query), buildUserSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const items = rows.map(({ recovery, fullName }) => presentCase(recovery, fullName, language));
    return buildPage(items, query.limit, (item) => item.id);
  },

  async get(context, id, { operatorId, language }) {
    const recovery = await getRecovery(context.db, id);
    const { userId, accountPhone, videoRef, spokenDigits, isKnownDevice } = recovery;
    const [user, application] = await Promise.all([
      getUser(context.db, userId),
      findCurrentApplication(context, userId),
      recordIdentityView(context, { operatorId, subjectUserId: userId }),
    ]);
    return {
      ...presentCase(recovery, user.fullName, language),
      details: {
        accountPhone,
        newPhone: getNewPhone(recovery),
        videoRef,
        spokenDigits,
        isKnownDevice,
        application,
      },
    };
  },

  decide: decideRecovery,
});
