import { commonRefusals } from '@qamariya/contracts/http';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@qamariya/contracts/time';
import { lte, sql } from 'drizzle-orm';

import { rateLimitWindows } from '#schema/platform';

import type { Context } from './context';
import { createPlaceholders, prepareStatement, requireRow } from './database/statements';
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

/** Counts one attempt by `subject`. Call it outside a transaction, so that no rollback undoes it. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const now = context.clock.now();
  const { attemptCount, expiresAt } = requireRow(
    await countAttempt(context.db, {
      key: context.keyring.computeHmac(`${limit.name}:${subject}`),
      expiresAt: addMilliseconds(now, limit.windowMs),
      now,
    })
  );
  if (attemptCount > limit.maxAttempts) {
    const retryAfterSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS);
    throw commonRefusals.rateLimited({ retryAfterSeconds });
  }
}

export const rateLimitSweep: Sweep = {
  name: 'delete-expired-rate-limit-windows',
  intervalMs: 10 * MINUTE_MS,
  run: ({ db, clock }) =>
    db.delete(rateLimitWindows).where(lte(rateLimitWindows.expiresAt, clock.now())),
};
