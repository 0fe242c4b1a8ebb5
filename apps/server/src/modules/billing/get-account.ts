import {
  type AccountSummary,
  type billEndpoints,
  billingRefusals,
} from '@qamariya/contracts/billing';
import { sumBy } from '@qamariya/contracts/money';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { and, eq } from 'drizzle-orm';

import {
  type BillerAccountKey,
  billerAccountSchema,
  consumeRateLimit,
  type Executor,
  type RateLimit,
  type RouteRequest,
} from '#platform';
import { billPayments, buildActivityStatus } from '#schema/billing';

import { callBiller, requireBiller } from './biller-calls';
import { resolveAccount } from './providers';

const INQUIRY_LIMIT: RateLimit = {
  name: 'bill-inquiry',
  maxAttempts: 60,
  windowMs: 10 * MINUTE_MS,
};

async function sumPendingPayments(
  executor: Executor,
  userId: string,
  { provider, accountNo }: BillerAccountKey
): Promise<number> {
  const payments = await executor
    .select({ amount: billPayments.amount })
    .from(billPayments)
    .where(
      and(
        eq(billPayments.userId, userId),
        eq(billPayments.kind, 'bill'),
        eq(buildActivityStatus(billPayments.status), 'pending'),
        eq(billPayments.provider, provider),
        eq(billPayments.accountNo, accountNo)
      )
    );
  return sumBy(payments, (payment) => payment.amount);
}

export async function getAccount({
  context,
  session,
  body,
}: RouteRequest<typeof billEndpoints.getAccount>): Promise<AccountSummary> {
  const biller = requireBiller(context);
  const { provider, accountNo } = await resolveAccount(context.db, body);
  await consumeRateLimit(context, INQUIRY_LIMIT, session.userId);

  const accountKey = { provider: provider.id, accountNo };
  // Read first, so that a payment that settles during the inquiry is not missing from both figures.
  const pendingAmount = await sumPendingPayments(context.db, session.userId, accountKey);
  const account = await callBiller(context, billerAccountSchema, (signal) =>
    biller.getAccount(accountKey, signal)
  );
  if (account === undefined) throw billingRefusals.inquiryFailed();
  if (account === null) throw billingRefusals.accountNotFound();
  return { ...account, pendingAmount };
}
