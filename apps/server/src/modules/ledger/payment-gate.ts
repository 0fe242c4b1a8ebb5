import { ledgerRefusals } from '@qamariya/contracts/ledger';
import type { Currency } from '@qamariya/contracts/money';

import {
  assertDebitsAllowed,
  assertVerified,
  type LockedUser,
  verifySessionPin,
} from '#modules/identity';
import type { Session, Transaction } from '#platform';

import { type IdempotentRequest, type MovementSteps, runIdempotent } from './idempotency';

interface PaymentSteps<Loaded, Reply> extends MovementSteps<Loaded, Reply> {
  requiresVerification: boolean;
}

/** The checks of `runPayment`, for a call that debits only in some cases. Call it before any write. */
export async function authorizeDebit(
  tx: Transaction,
  payer: LockedUser,
  {
    session,
    pinDigest,
    requiresVerification,
  }: { session: Session; pinDigest: string; requiresVerification: boolean }
): Promise<void> {
  await verifySessionPin(tx, payer, session, pinDigest);
  assertDebitsAllowed(tx, payer);
  if (requiresVerification) assertVerified(payer);
}

/** The gate that every debit passes: idempotency, PIN, verification, and then `execute`. */
export function runPayment<Reply, Loaded = undefined>(
  request: IdempotentRequest & { body: { pinDigest: string } },
  { requiresVerification, load, execute }: PaymentSteps<Loaded, Reply>
): Promise<Reply> {
  const { session, body } = request;
  return runIdempotent(request, {
    load,
    async execute(tx, payer, loaded) {
      await authorizeDebit(tx, payer, { session, pinDigest: body.pinDigest, requiresVerification });
      return execute(tx, payer, loaded);
    },
  });
}

export function assertExpectedTotal(
  expectedTotal: number | undefined,
  total: number,
  currency: Currency
): void {
  if (expectedTotal !== undefined && expectedTotal !== total)
    throw ledgerRefusals.totalChanged({ total, currency });
}
