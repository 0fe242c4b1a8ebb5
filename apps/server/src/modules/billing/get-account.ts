import {
  type AccountSummary,
  type billEndpoints,
  billingRefusals,
} from '@qamariya/contracts/billing';
import { MINUTE_MS } from '@qamariya/contracts/time';

import {
  billerAccountSchema,
  consumeRateLimit,
  type RateLimit,
  type RouteRequest,
} from '#platform';

import { callBiller, requireBiller } from './biller-calls';
import { resolveAccount } from './providers';

const INQUIRY_LIMIT: RateLimit = {
  name: 'bill-inquiry',
  maxAttempts: 60,
  windowMs: 10 * MINUTE_MS,
};

export async function getAccount({
  context,
  session,
  body,
}: RouteRequest<typeof billEndpoints.getAccount>): Promise<AccountSummary> {
  const biller = requireBiller(context);
  const { provider, accountNo } = await resolveAccount(context.db, body);
  await consumeRateLimit(context, INQUIRY_LIMIT, session.userId);

  const account = await callBiller(context, billerAccountSchema, (signal) =>
    biller.getAccount({ provider: provider.id, accountNo }, signal)
  );
  if (account === undefined) throw billingRefusals.inquiryFailed();
  if (account === null) throw billingRefusals.accountNotFound();
  return account;
}
