import { isolateText } from '@qamariya/contracts/language';
import { ledgerRefusals } from '@qamariya/contracts/ledger';
import {
  type remittanceEndpoints,
  remittanceRefusals,
  type Voucher,
} from '@qamariya/contracts/remittances';
import { isSameName, isShortenedName } from '@qamariya/contracts/text';
import { HOUR_MS } from '@qamariya/contracts/time';
import { and, eq, exists, sql } from 'drizzle-orm';

import { type LockedUser, matchesPhone } from '#modules/identity';
import { assertWithinDailyLimit, postEntries, runIdempotent } from '#modules/ledger';
import {
  findRateLimitRefusal,
  prepareStatement,
  type RateLimit,
  recordFailedAttempt,
  type RouteReply,
  type RouteRequest,
  type Transaction,
} from '#platform';
import { users } from '#schema/identity';
import { wallets } from '#schema/ledger';
import { remittances } from '#schema/remittances';

import { describeAmount, notifySender } from './notifications';
import { assertPayable, type RemittanceRow } from './remittance-rows';

type Receive = typeof remittanceEndpoints.receive;

const GUESS_LIMIT: RateLimit = { name: 'remittance-guess', maxAttempts: 10, windowMs: HOUR_MS };

const lockByTrackingCode = prepareStatement((db) => {
  const receiverAccount = db
    .select({ id: users.id })
    .from(users)
    .where(matchesPhone(remittances.receiverPhone));
  const frozenWallet = db
    .select({ id: wallets.id })
    .from(wallets)
    .where(
      and(
        eq(wallets.userId, sql.placeholder('userId')),
        eq(wallets.currency, remittances.currency),
        wallets.frozen
      )
    );
  return db
    .select({
      remittance: remittances,
      hasReceiverAccount: exists(receiverAccount).mapWith(Boolean),
      isWalletFrozen: exists(frozenWallet).mapWith(Boolean),
    })
    .from(remittances)
    .where(eq(remittances.trackingCode, sql.placeholder('trackingCode')))
    .for('no key update');
});

const markCollected = prepareStatement((db) =>
  db
    .update(remittances)
    .set({
      status: 'paid',
      paidAt: sql`${sql.placeholder('paidAt')}`,
      collectorId: sql`${sql.placeholder('collectorId')}`,
    })
    .where(eq(remittances.id, sql.placeholder('id')))
);

/** Only the receiver's own account may shorten the sender's name. */
function matchesSender(typedName: string, senderName: string, isReceiver: boolean): boolean {
  return (
    isSameName(typedName, senderName) || (isReceiver && isShortenedName(typedName, senderName))
  );
}

function issueVoucher(remittance: RemittanceRow, reason: Voucher['reason']): RouteReply<Receive> {
  const { id, status, amount, currency, trackingCode, receiverName } = remittance;
  return { id, status, amount, currency, voucher: { trackingCode, receiverName, reason } };
}

function creditWallet(
  tx: Transaction,
  remittance: RemittanceRow,
  collector: LockedUser
): RouteReply<Receive> {
  const { id, amount, currency } = remittance;
  tx.defer(markCollected(tx, { id, paidAt: tx.now, collectorId: collector.id }));
  postEntries(tx, {
    kind: 'remit_in',
    refId: id,
    currency,
    entries: [
      { account: 'remittances_payable', amount: -amount },
      { account: 'wallet', ownerId: collector.id, amount },
    ],
  });

  const money = describeAmount(remittance);
  const text = {
    en: `${isolateText(collector.fullName, 'en')} collected your remittance of ${money.en}`,
    ar: `أُودعت حوالتك بمبلغ ${money.ar} في محفظة ${isolateText(collector.fullName, 'ar')}`,
  };
  notifySender(tx, remittance, text, collector.id);
  return { id, status: 'paid', amount, currency };
}

export function receiveRemittance(request: RouteRequest<Receive>): Promise<RouteReply<Receive>> {
  const { trackingCode, senderName, payout } = request.body;
  const { userId, roles } = request.session;

  return runIdempotent(request, {
    load: (tx) =>
      Promise.all([
        findRateLimitRefusal(tx, GUESS_LIMIT, userId),
        lockByTrackingCode(tx, { trackingCode, userId }),
      ]),
    async execute(tx, user, [rateLimitRefusal, [match]]) {
      if (rateLimitRefusal) throw rateLimitRefusal;

      const isReceiver = match?.remittance.receiverPhone === user.phone;
      if (!match || !matchesSender(senderName, match.remittance.senderName, isReceiver)) {
        recordFailedAttempt(tx, GUESS_LIMIT, userId);
        return tx.commitAndThrow(
          isReceiver ? remittanceRefusals.senderNameMismatch() : remittanceRefusals.codeNotFound()
        );
      }

      const { remittance, hasReceiverAccount, isWalletFrozen } = match;
      assertPayable(remittance);
      if (payout === 'cash') return issueVoucher(remittance, 'requested');

      // Operators can read codes and names in the back office, so knowing both proves nothing.
      const mayCredit = isReceiver || !(hasReceiverAccount || roles.includes('operator'));
      if (!mayCredit) return issueVoucher(remittance, 'not_receiver');

      if (isWalletFrozen) throw ledgerRefusals.walletFrozen();
      await assertWithinDailyLimit(tx, user, remittance);
      return creditWallet(tx, remittance, user);
    },
    hasMovedMoney: (reply) => reply.status === 'paid',
  });
}
