import { isolateText, type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { REPORT_CAUSE_NAMES } from '@qamariya/contracts/reviews';
import { and, eq } from 'drizzle-orm';

import { applyRatingChanges, removeProduct } from '#modules/catalog';
import { appendReason, sendNotice } from '#modules/notices';
import { assertCanDecide, type Decision } from '#modules/queues';
import { requireRow, type Transaction } from '#platform';
import { products, shops } from '#schema/catalog';
import { reports, reviews } from '#schema/reviews';

type Report = typeof reports.$inferSelect;

function removeReportedProduct(tx: Transaction, report: Report, reason: LocalizedText): void {
  removeProduct(tx, report.productId, reason);
  sendNotice(tx, {
    userId: report.publisherId,
    kind: 'shop',
    text: {
      en: `One of your products was removed after a report: ${reason.en}`,
      ar: `أُزيل أحد منتجاتك بعد بلاغ: ${reason.ar}`,
    },
    path: `/shop/products/${report.productId}`,
  });
}

async function removeReportedReview(
  tx: Transaction,
  report: Report,
  reason: LocalizedText
): Promise<void> {
  const [review] = await tx
    .update(reviews)
    .set({ removed: true })
    .where(and(eq(reviews.id, report.targetId), eq(reviews.removed, false)))
    .returning();
  if (!review) return;

  applyRatingChanges(tx, review.shopId, [
    { productId: review.productId, previous: review.rating, next: null },
  ]);
  sendNotice(tx, {
    userId: review.authorId,
    kind: 'order',
    text: {
      en: `Your review was removed after a report: ${reason.en}`,
      ar: `أُزيل تقييمك بعد بلاغ: ${reason.ar}`,
    },
    path: `/products/${review.productId}/reviews`,
  });
}

function describeOutcome({ status, reason }: Decision): LocalizedText {
  return status === 'approved'
    ? {
        en: 'Thank you for your report. We removed what you reported',
        ar: 'شكراً على بلاغك. أزلنا المحتوى الذي أبلغت عنه',
      }
    : appendReason(
        { en: 'We checked your report and removed nothing', ar: 'راجعنا بلاغك ولم نُزل المحتوى' },
        reason
      );
}

/** An approval removes the target and closes all its open reports. A rejection closes one report. */
export async function decideReport(
  tx: Transaction,
  decision: Decision
): Promise<{ subjectUserId: string }> {
  const { id, status, reason } = decision;
  const { report, traderId } = requireRow(
    await tx
      .select({ report: reports, traderId: shops.ownerId })
      .from(reports)
      .innerJoin(products, eq(products.id, reports.productId))
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(eq(reports.id, id))
  );
  const closedReports = await tx
    .update(reports)
    .set({ status, reason })
    .where(
      and(
        eq(reports.status, 'pending'),
        status === 'approved' ? eq(reports.targetId, report.targetId) : eq(reports.id, id)
      )
    )
    .returning();
  const reporterIds = closedReports.map(({ reporterId }) => reporterId);
  assertCanDecide(decision, {
    isOpen: closedReports.some((closedReport) => closedReport.id === id),
    involvedUserIds: [...reporterIds, report.publisherId, traderId],
  });

  if (status === 'approved') {
    const removalReason = reason
      ? localizeText((language) => isolateText(reason, language))
      : REPORT_CAUSE_NAMES[report.cause];
    if (report.target === 'product') removeReportedProduct(tx, report, removalReason);
    else await removeReportedReview(tx, report, removalReason);
  }
  for (const userId of reporterIds) {
    sendNotice(tx, { userId, kind: 'shop', text: describeOutcome(decision), path: '/store' });
  }
  return { subjectUserId: report.publisherId };
}
