import { isolateText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import { type transferEndpoints, transferRefusals } from '@qamariya/contracts/transfers';
import { and, eq, sql } from 'drizzle-orm';

import { matchesPhone } from '#modules/identity';
import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { sendNotice } from '#modules/notices';
import { createId, prepareStatement, type RouteReply, type RouteRequest } from '#platform';
import { users } from '#schema/identity';
import { wallets } from '#schema/ledger';
import { transfers } from '#schema/transfers';

import { assertValidRecipient } from './recipients';

type CreateTransfer = typeof transferEndpoints.create;

const selectRecipient = prepareStatement((db) =>
  db
    .select({ id: users.id, fullName: users.fullName, frozen: wallets.frozen })
    .from(users)
    .innerJoin(
      wallets,
      and(eq(wallets.userId, users.id), eq(wallets.currency, sql.placeholder('currency')))
    )
    .where(matchesPhone(sql.placeholder('phone')))
);

export function createTransfer(
  request: RouteRequest<CreateTransfer>
): Promise<RouteReply<CreateTransfer>> {
  const { phone, amount, currency, note, expectedTotal } = request.body;

  return runPayment(request, {
    requiresVerification: true,
    load: (tx) => selectRecipient(tx, { phone, currency }),
    execute(tx, sender, [recipient]) {
      assertValidRecipient(recipient, sender.id);
      if (recipient.frozen) throw transferRefusals.recipientFrozen();
      assertExpectedTotal(expectedTotal, amount, currency);

      const transfer = {
        id: createId(),
        fromUserId: sender.id,
        toUserId: recipient.id,
        amount,
        currency,
        note,
        createdAt: tx.now,
      };
      tx.deferInsert(transfers, [transfer]);
      postEntries(tx, {
        kind: 'transfer',
        refId: transfer.id,
        currency,
        entries: [
          { account: 'wallet', ownerId: sender.id, amount: -amount },
          { account: 'wallet', ownerId: recipient.id, amount },
        ],
      });
      sendNotice(tx, {
        userId: recipient.id,
        kind: 'money',
        text: {
          en: `${isolateText(sender.fullName, 'en')} sent you ${formatMoney(amount, currency, 'en')}`,
          ar: `وصلك تحويل بمبلغ ${formatMoney(amount, currency, 'ar')} من ${isolateText(sender.fullName, 'ar')}`,
        },
        path: `/transfers/${transfer.id}`,
        mentionedUserId: sender.id,
      });
      return transfer;
    },
  });
}
