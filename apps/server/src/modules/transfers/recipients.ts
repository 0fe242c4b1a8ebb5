import type { Page } from '@qamariya/contracts/http';
import { maskName } from '@qamariya/contracts/text';
import { MINUTE_MS } from '@qamariya/contracts/time';
import {
  type Recipient,
  type transferEndpoints,
  transferRefusals,
} from '@qamariya/contracts/transfers';
import { and, desc, eq, isNull } from 'drizzle-orm';

import { assertVerified, findUserByPhone, getUser } from '#modules/identity';
import { buildSinglePage, consumeRateLimit, type RateLimit, type RouteRequest } from '#platform';
import { users } from '#schema/identity';
import { transfers } from '#schema/transfers';

const LOOKUP_LIMIT: RateLimit = {
  name: 'recipient-lookup',
  maxAttempts: 30,
  windowMs: 10 * MINUTE_MS,
};
const RECENT_TRANSFER_COUNT = 50;
const RECENT_RECIPIENT_COUNT = 5;

export function assertValidRecipient<User extends { id: string; fullName: string }>(
  recipient: User | undefined,
  senderId: string
): asserts recipient is User {
  if (!recipient || recipient.fullName === '') throw transferRefusals.recipientNotFound();
  if (recipient.id === senderId) throw transferRefusals.selfTransfer();
}

export async function findRecipient({
  context,
  session,
  body,
}: RouteRequest<typeof transferEndpoints.findRecipient>): Promise<Recipient> {
  await consumeRateLimit(context, LOOKUP_LIMIT, session.userId);
  const [sender, recipient] = await Promise.all([
    getUser(context.db, session.userId),
    findUserByPhone(context.db, body.phone),
  ]);
  assertVerified(sender);
  assertValidRecipient(recipient, sender.id);
  return { phone: recipient.phone, maskedName: maskName(recipient.fullName) };
}

export async function listRecentRecipients({
  context,
  session,
}: RouteRequest<typeof transferEndpoints.listRecentRecipients>): Promise<Page<Recipient>> {
  const rows = await context.db
    .select({ phone: users.phone, fullName: users.fullName })
    .from(transfers)
    .innerJoin(users, eq(users.id, transfers.toUserId))
    .where(and(eq(transfers.fromUserId, session.userId), isNull(users.closedAt)))
    .orderBy(desc(transfers.createdAt))
    .limit(RECENT_TRANSFER_COUNT);
  const namesByPhone = new Map(rows.map(({ phone, fullName }) => [phone, fullName]));
  return buildSinglePage(
    [...namesByPhone]
      .slice(0, RECENT_RECIPIENT_COUNT)
      .map(([phone, fullName]) => ({ phone, maskedName: maskName(fullName) }))
  );
}
