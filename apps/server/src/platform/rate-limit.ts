import { commonRefusals, type Refusal } from '@qamariya/contracts/http';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@qamariya/contracts/time';
import { eq, lte, sql } from 'drizzle-orm';

import { rateLimitWindows } from '#schema/platform';

import type { Context } from './context';
import { createPlaceholders, prepareStatement, requireRow } from './database/statements';
import type { Transaction } from './database/transaction';
import type { Sweep } from './sweeps';

/** A fixed window on the injected clock. All servers share it through PostgreSQL. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

const countAttempt = prepareStatement((db) => {
  const hasExpired = sql`${rateLimitWindows.expiresAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(rateLimitWindows)
    .values({ ...createPlaceholders('key', 'expiresAt'), attemptCount: 1 })
    .onConflictDoUpdate({
      target: rateLimitWindows.key,
      set: {
        attemptCount: sql`case when ${hasExpired} then 1 else ${rateLimitWindows.attemptCount} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${rateLimitWindows.expiresAt} end`,
      },
    })
    .returning({
      attemptCount: rateLimitWindows.attemptCount,
      expiresAt: rateLimitWindows.expiresAt,
    });
});

const selectWindow = prepareStatement((db) =>
  db
    .select()
    .from(rateLimitWindows)
    .where(eq(rateLimitWindows.key, sql.placeholder('key')))
);

function computeKey({ keyring }: Context, limit: RateLimit, subject: string): string {
  return keyring.computeHmac(`${limit.name}:${subject}`);
}

function createRefusal(expiresAt: Date, now: Date): Refusal {
  const retryAfterSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS);
  return commonRefusals.rateLimited({ retryAfterSeconds });
}

/** Counts one attempt by `subject`. Call it outside a transaction, so that no rollback undoes it. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const now = context.clock.now();
  const { attemptCount, expiresAt } = requireRow(
    await countAttempt(context.db, {
      key: computeKey(context, limit, subject),
      expiresAt: addMilliseconds(now, limit.windowMs),
      now,
    })
  );
  if (attemptCount > limit.maxAttempts) throw createRefusal(expiresAt, now);
}

/**
 * For a limit that counts only failed attempts: returns the refusal to throw once `subject` has
 * used them up. `tx` must hold a lock that serializes the attempts of `subject`.
 */
export async function findRateLimitRefusal(
  tx: Transaction,
  limit: RateLimit,
  subject: string
): Promise<Refusal | undefined> {
  const [row] = await selectWindow(tx, { key: computeKey(tx.context, limit, subject) });
  const isExhausted = row && row.expiresAt > tx.now && row.attemptCount >= limit.maxAttempts;
  return isExhausted ? createRefusal(row.expiresAt, tx.now) : undefined;
}

/** Counts one failed attempt. Refuse with `tx.commitAndThrow`, so that the count is kept. */
export function recordFailedAttempt(tx: Transaction, limit: RateLimit, subject: string): void {
  tx.defer(
    countAttempt(tx, {
      key: computeKey(tx.context, limit, subject),
      expiresAt: addMilliseconds(tx.now, limit.windowMs),
      now: tx.now,
    })
  );
}

export const rateLimitSweep: Sweep = {
  name: 'delete-expired-rate-limit-windows',
  intervalMs: 10 * MINUTE_MS,
  run: ({ db, clock }) =>
    db.delete(rateLimitWindows).where(lte(rateLimitWindows.expiresAt, clock.now())),
};
