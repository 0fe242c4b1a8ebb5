import type { billEndpoints } from '@qamariya/contracts/billing';
import { commonRefusals } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { buildSum, type Executor, type Holding, requireRow, type RouteReply } from '#platform';
import { billPayments } from '#schema/billing';

export type PaymentRow = typeof billPayments.$inferSelect;
type BillPaymentReply = RouteReply<typeof billEndpoints.payBill>;

export const isPending: SQL = sql`${billPayments.status} = 'pending'`;

export const pendingHolding: Holding = {
  account: 'bills_pending',
  sumOpenItems: (executor) =>
    executor
      .select({
        amount: buildSum(billPayments.amount),
        currency: sql<'YER'>`'YER'`,
      })
      .from(billPayments)
      .where(isPending),
};

export async function getPayment(
  executor: Executor,
  userId: string,
  id: string
): Promise<PaymentRow> {
  return requireRow(
    await executor
      .select()
      .from(billPayments)
      .where(and(eq(billPayments.id, id), eq(billPayments.userId, userId)))
  );
}

export function getReceiptPath({ kind, id }: PaymentRow): string {
  return kind === 'bill' ? `/bills/${id}` : `/bundles/${id}`;
}

function presentReceipt(
  payment: PaymentRow,
  language: Language
): Omit<BillPaymentReply, 'accountNo' | 'status'> {
  return {
    id: payment.id,
    userId: payment.userId,
    provider: payment.provider,
    providerName: payment.providerName[language],
    amount: payment.amount,
    providerRef: payment.providerRef,
    failureReason: payment.failureReason?.[language] ?? null,
    createdAt: payment.createdAt,
  };
}

export function presentBillPayment(payment: PaymentRow, language: Language): BillPaymentReply {
  const { bundle, accountNo, status } = payment;
  if (bundle) throw commonRefusals.notFound();
  return { accountNo, status, ...presentReceipt(payment, language) };
}

export function presentBundlePurchase(
  payment: PaymentRow,
  language: Language
): RouteReply<typeof billEndpoints.buyBundle> {
  const { bundle, accountNo, status, createdAt } = payment;
  if (!bundle) throw commonRefusals.notFound();
  const isActive = status === 'success';
  return {
    ...presentReceipt(payment, language),
    bundleId: bundle.id,
    bundleName: bundle.name[language],
    number: accountNo,
    status: isActive ? 'active' : status,
    // A confirmation can arrive long after activation, so the purchase time is the safe lower bound.
    expiresAt: isActive ? addMilliseconds(createdAt, bundle.validityDays * DAY_MS) : null,
  };
}
