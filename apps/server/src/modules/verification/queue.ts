import type { LocalizedText } from '@qamariya/contracts/language';
import { kycQueue } from '@qamariya/contracts/verification';
import { and, desc, eq } from 'drizzle-orm';

import { buildUserSearch, lockUser, updateIdentity } from '#modules/identity';
import { sendNotice } from '#modules/notices';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  type Decision,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue, requireRow } from '#platform';
import { users } from '#schema/identity';
import { verificationCases as cases } from '#schema/verification';

const caseColumns: CaseColumns = {
  id: cases.id,
  createdAt: cases.createdAt,
  isOpen: eq(cases.status, 'pending'),
};

const caseFields = {
  id: cases.userId,
  title: cases.fullName,
  status: cases.status,
  reason: cases.reason,
  createdAt: cases.createdAt,
};

function describeDecision({ status, reason }: Decision): LocalizedText {
  return status === 'approved'
    ? {
        en: 'Your identity is verified. Every service is now open to you',
        ar: 'تم توثيق هويتك، وأصبحت كل الخدمات متاحة لك',
      }
    : { en: `We could not verify your identity: ${reason}`, ar: `تعذّر توثيق هويتك: ${reason}` };
}

export const queue: Queue = createQueue(kycQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query) {
    const rows = await db
      .select({ caseId: cases.id, item: caseFields })
      .from(cases)
      .innerJoin(users, eq(users.id, cases.userId))
      .where(and(buildCaseFilter(caseColumns, query), buildUserSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const page = buildPage(rows, query.limit, (row) => row.caseId);
    return { ...page, items: page.items.map(({ item }) => ({ ...item, subtitle: null })) };
  },

  async get({ db }, userId) {
    const latestCase = requireRow(
      await db
        .select({
          ...caseFields,
          details: { phone: users.phone, dob: cases.dob, idPhotoRef: cases.idPhotoRef },
        })
        .from(cases)
        .innerJoin(users, eq(users.id, cases.userId))
        .where(eq(cases.userId, userId))
        .orderBy(desc(cases.id))
        .limit(1)
    );
    return { ...latestCase, subtitle: null };
  },

  async decide(tx, decision) {
    const { id: userId, status, reason } = decision;
    await lockUser(tx, userId);
    const decidedCases = await tx
      .update(cases)
      .set({ status, reason, decidedAt: tx.now })
      .where(and(eq(cases.userId, userId), caseColumns.isOpen))
      .returning({ id: cases.id });
    assertCanDecide(decision, { isOpen: decidedCases.length > 0, involvedUserIds: [userId] });

    await updateIdentity(tx, userId, {
      kycStatus: status === 'approved' ? 'verified' : 'rejected',
    });
    sendNotice(tx, {
      userId,
      kind: 'account',
      text: describeDecision(decision),
      path: '/verification',
    });
    return { subjectUserId: userId };
  },
});
