import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import { maskName } from '@qamariya/contracts/text';
import type { transferEndpoints } from '@qamariya/contracts/transfers';
import { and, eq, or } from 'drizzle-orm';

import { getUser } from '#modules/identity';
import { requireRow, type RouteReply, type RouteRequest } from '#platform';
import { transfers } from '#schema/transfers';

type GetTransfer = typeof transferEndpoints.get;

export async function getTransfer({
  context,
  session,
  params,
  language,
}: RouteRequest<GetTransfer>): Promise<RouteReply<GetTransfer>> {
  const { userId } = session;
  const transfer = requireRow(
    await context.db
      .select()
      .from(transfers)
      .where(
        and(
          eq(transfers.id, params.id),
          or(eq(transfers.fromUserId, userId), eq(transfers.toUserId, userId))
        )
      )
  );
  const direction = transfer.fromUserId === userId ? 'sent' : 'received';
  const { fullName, phone } = await getUser(
    context.db,
    direction === 'sent' ? transfer.toUserId : transfer.fromUserId
  );

  if (fullName === '')
    return {
      ...transfer,
      direction,
      counterpartyName: CLOSED_ACCOUNT_NAME[language],
      recipientPhone: null,
    };
  return direction === 'sent'
    ? { ...transfer, direction, counterpartyName: maskName(fullName), recipientPhone: phone }
    : { ...transfer, direction, counterpartyName: fullName, recipientPhone: null };
}
