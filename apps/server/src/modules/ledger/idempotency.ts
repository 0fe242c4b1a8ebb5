import type { Endpoint } from '@qamariya/contracts/http';
import { type ledgerEndpoints, ledgerRefusals } from '@qamariya/contracts/ledger';
import { and, eq, sql } from 'drizzle-orm';

import { assertRegistered, type LockedUser, lockUser } from '#modules/identity';
import {
  type Context,
  hashSha256,
  prepareStatement,
  type RouteReply,
  runTransaction,
  type Session,
  type Transaction,
} from '#platform';
import { idempotencyRecords } from '#schema/ledger';

type PaymentOutcome = RouteReply<typeof ledgerEndpoints.getPayment>;
type IdempotencyRecord = Pick<typeof idempotencyRecords.$inferSelect, 'fingerprint' | 'reply'>;

export interface IdempotentRequest {
  context: Context;
  endpoint: Pick<Endpoint, 'path'>;
  session: Session;
  idempotencyKey: string | undefined;
  params?: unknown;
  body: unknown;
}

export interface MovementSteps<Loaded, Reply> {
  /** Reads that share the first round trip. They run before the PIN check and must not refuse. */
  load?: (tx: Transaction) => Promise<Loaded>;
  execute: (tx: Transaction, user: LockedUser, loaded: Loaded) => Promise<Reply> | Reply;
  /** When it returns false, the key stays unused and the reply is not stored. */
  hasMovedMoney?: (reply: NoInfer<Reply>) => boolean;
}

const selectRecord = prepareStatement((db) =>
  db
    .select({ fingerprint: idempotencyRecords.fingerprint, reply: idempotencyRecords.reply })
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.userId, sql.placeholder('userId')),
        eq(idempotencyRecords.key, sql.placeholder('key'))
      )
    )
);

/** The record is read after the lock is granted, so it reflects a duplicate that held the lock. */
async function lockKey(
  tx: Transaction,
  userId: string,
  key: string | undefined
): Promise<{ user: LockedUser; record?: IdempotencyRecord }> {
  const [user, [record]] = await Promise.all([
    lockUser(tx, userId),
    selectRecord(tx, { userId, key }),
  ]);
  return { user, record };
}

function computeFingerprint({ endpoint, params, body }: IdempotentRequest): string {
  return hashSha256(
    JSON.stringify([endpoint.path, params, { ...(body as object), pinDigest: undefined }])
  );
}

/**
 * Runs a money movement in one transaction, at most once per idempotency key, with the caller's
 * user row locked. The same key and body replays the stored reply. A refusal leaves the key unused.
 */
export function runIdempotent<Reply, Loaded = undefined>(
  request: IdempotentRequest,
  { load, execute, hasMovedMoney = () => true }: MovementSteps<Loaded, Reply>
): Promise<Reply> {
  const { context, session, idempotencyKey: key } = request;
  const fingerprint = computeFingerprint(request);

  return runTransaction(context, async (tx) => {
    const [{ user, record }, loaded] = await Promise.all([
      lockKey(tx, session.userId, key),
      load?.(tx),
    ]);
    if (record?.fingerprint === fingerprint) return record.reply as Reply;
    if (record?.fingerprint === null) throw ledgerRefusals.paymentVoided();
    if (record) throw ledgerRefusals.idempotencyConflict();
    assertRegistered(user);

    const reply = await execute(tx, user, loaded as Loaded);
    if (key !== undefined && hasMovedMoney(reply))
      tx.deferInsert(idempotencyRecords, [
        { userId: user.id, key, fingerprint, reply, createdAt: tx.now },
      ]);
    return reply;
  });
}

function describeOutcome({ fingerprint, reply }: IdempotencyRecord): PaymentOutcome {
  return { status: fingerprint === null ? 'voided' : 'completed', reply };
}

/** Takes the user lock, so that a payment still in progress is waited for. */
export function getPaymentOutcome(
  context: Context,
  userId: string,
  key: string
): Promise<PaymentOutcome> {
  return runTransaction(context, async (tx) => {
    const { record } = await lockKey(tx, userId, key);
    return record ? describeOutcome(record) : { status: 'unknown', reply: null };
  });
}

export function voidIdempotencyKey(
  context: Context,
  userId: string,
  key: string
): Promise<PaymentOutcome> {
  return runTransaction(context, async (tx) => {
    const { record } = await lockKey(tx, userId, key);
    if (record) return describeOutcome(record);
    tx.deferInsert(idempotencyRecords, [{ userId, key, createdAt: tx.now }]);
    return { status: 'voided', reply: null };
  });
}
