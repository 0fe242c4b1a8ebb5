import {
  type cashDeskEndpoints,
  cashRefusals,
  WITHDRAWAL_CODE_LENGTH,
} from '@qamariya/contracts/cash-desk';
import { queueRefusals } from '@qamariya/contracts/queues';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { eq } from 'drizzle-orm';

import { getActiveBranch } from '#modules/branches';
import { findUserByPhone, getUser } from '#modules/identity';
import { postEntries, runIdempotent } from '#modules/ledger';
import { findPayableRemittance, payRemittanceInCash } from '#modules/remittances';
import {
  consumeRateLimit,
  type RateLimit,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';
import { cashOperations } from '#schema/cash-desk';

import { auditOperation } from './audit-operation';
import { describePaidWithdrawal } from './notice-texts';
import {
  applyAction,
  assertWalletNotFrozen,
  insertOperation,
  notifyCustomer,
  type OperationRow,
  type WalletOperation,
} from './operation-rows';
import { presentOperation } from './receipts';

type FindVoucher = typeof cashDeskEndpoints.findVoucher;
type PayVoucher = typeof cashDeskEndpoints.payVoucher;

const CODE_LIMIT: RateLimit = { name: 'voucher-code', maxAttempts: 120, windowMs: 10 * MINUTE_MS };

/** What the teller adds to a payout. */
type CounterFields = Pick<OperationRow, 'tellerId' | 'payeeIdType' | 'encryptedPayeeIdNumber'> & {
  branchId: string;
};

/** A withdrawal or remittance that can be paid now. */
interface Payable {
  voucher: RouteReply<FindVoucher>;
  involvedUserIds: (string | null)[];
  pay(counterFields: CounterFields): Promise<OperationRow> | OperationRow;
}

async function lockPayableWithdrawal(tx: Transaction, code: string): Promise<WalletOperation> {
  const [row] = await tx
    .select()
    .from(cashOperations)
    .where(eq(cashOperations.voucherCode, code))
    .for('no key update');
  if (!row?.expiresAt) throw cashRefusals.voucherNotFound();
  if (row.status === 'completed') throw cashRefusals.voucherPaid();
  if (row.status === 'cancelled') throw cashRefusals.voucherCancelled();
  if (row.expiresAt <= tx.now) throw cashRefusals.voucherExpired();

  const withdrawal = row as WalletOperation;
  await assertWalletNotFrozen(tx, withdrawal);
  return withdrawal;
}

async function loadWithdrawal(tx: Transaction, code: string): Promise<Payable> {
  const withdrawal = await lockPayableWithdrawal(tx, code);
  const { id, userId, amount, currency, createdAt } = withdrawal;
  const payeeName = (await getUser(tx, userId)).fullName;

  return {
    voucher: { type: 'withdrawal', code, amount, currency, payeeName, senderName: null, createdAt },
    involvedUserIds: [userId],
    pay(counterFields) {
      postEntries(tx, {
        kind: 'withdrawal',
        refId: id,
        currency,
        entries: [
          { account: 'withdrawals_payable', amount: -amount },
          { account: 'till', ownerId: counterFields.branchId, amount },
        ],
      });
      notifyCustomer(tx, withdrawal, describePaidWithdrawal(withdrawal));
      return applyAction(tx, withdrawal, { action: 'pay', actor: 'operator' }, counterFields);
    },
  };
}

async function loadPickup(tx: Transaction, code: string): Promise<Payable> {
  const remittance = await findPayableRemittance(tx, code);
  const { id: remittanceId, amount, currency, senderName, createdAt } = remittance;
  const payeeName = remittance.receiverName;
  const userId = (await findUserByPhone(tx, remittance.receiverPhone))?.id ?? null;

  return {
    voucher: { type: 'pickup', code, amount, currency, payeeName, senderName, createdAt },
    involvedUserIds: [userId, remittance.senderId],
    async pay(counterFields) {
      await payRemittanceInCash(tx, { remittanceId, branchId: counterFields.branchId });
      return insertOperation(tx, {
        ...counterFields,
        type: 'pickup',
        status: 'completed',
        amount,
        currency,
        userId,
        remittanceId,
      });
    },
  };
}

async function loadPayable(tx: Transaction, code: string, tellerId: string): Promise<Payable> {
  const load = code.length === WITHDRAWAL_CODE_LENGTH ? loadWithdrawal : loadPickup;
  const payable = await load(tx, code);
  if (payable.involvedUserIds.includes(tellerId)) throw queueRefusals.ownCase();
  return payable;
}

export async function findVoucher({
  context,
  session,
  body,
}: RouteRequest<FindVoucher>): Promise<RouteReply<FindVoucher>> {
  await consumeRateLimit(context, CODE_LIMIT, session.userId);
  const payable = await runTransaction(context, (tx) => loadPayable(tx, body.code, session.userId));
  return payable.voucher;
}

export async function payVoucher(
  request: RouteRequest<PayVoucher>
): Promise<RouteReply<PayVoucher>> {
  const { context, session, body } = request;
  await consumeRateLimit(context, CODE_LIMIT, session.userId);

  return runIdempotent(request, {
    async execute(tx, teller) {
      const branch = await getActiveBranch(tx, body.branchId);
      const payable = await loadPayable(tx, body.code, teller.id);
      const payout = await payable.pay({
        branchId: branch.id,
        tellerId: teller.id,
        payeeIdType: body.idType,
        encryptedPayeeIdNumber: context.keyring.encrypt(body.idNumber),
      });
      auditOperation(tx, teller.id, payout);
      return presentOperation(payout);
    },
  });
}
