import { stripDirectionMarks } from '@qamariya/contracts/text';
import { eq, inArray, lte, sql } from 'drizzle-orm';

import {
  type Context,
  createId,
  prepareStatement,
  type SmsSender,
  type Sweep,
  type Transaction,
} from '#platform';
import { smsOutbox } from '#schema/notices';

type SmsMessage = Parameters<SmsSender['send']>[0];
type OutboxRow = Pick<typeof smsOutbox.$inferSelect, 'id' | 'ciphertext' | 'attemptCount'>;

const BATCH_SIZE = 50;
/** The delay grows by `RETRY_STEP` with each attempt, so the last one is within 35 minutes. */
const MAX_ATTEMPTS = 12;
/** Longer than a sender's timeout, so that no other server claims a message still being sent. */
const RETRY_STEP = sql`interval '30 seconds'`;

/** Claims due messages by scheduling their next attempt. */
const claimMessages = prepareStatement((db) => {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const dueIds = db
    .select({ id: smsOutbox.id })
    .from(smsOutbox)
    .where(lte(smsOutbox.nextAttemptAt, now))
    .orderBy(smsOutbox.nextAttemptAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(smsOutbox)
    .set({
      attemptCount: sql`${smsOutbox.attemptCount} + 1`,
      nextAttemptAt: sql`${now} + ${RETRY_STEP} * (${smsOutbox.attemptCount} + 1)`,
    })
    .where(eq(smsOutbox.id, sql`any(array${dueIds})`))
    .returning({
      id: smsOutbox.id,
      ciphertext: smsOutbox.ciphertext,
      attemptCount: smsOutbox.attemptCount,
    });
});

/**
 * Sends `message` after `tx` commits. It uses an outbox and not a job, because enqueuing a job
 * issues NOTIFY, and PostgreSQL commits transactions that notify one at a time.
 */
export function enqueueSms(tx: Transaction, message: SmsMessage): void {
  // Basic handsets draw direction marks as boxes.
  const text = stripDirectionMarks(message.text);
  const ciphertext = tx.context.keyring.encrypt(JSON.stringify({ ...message, text }));
  tx.deferInsert(smsOutbox, [{ id: createId(), ciphertext }]);
}

/** Returns whether the message is finished: sent, or out of attempts. */
async function attemptDelivery(
  { keyring, sms, logger }: Context,
  { ciphertext, attemptCount }: OutboxRow
): Promise<boolean> {
  try {
    await sms.send(JSON.parse(keyring.decrypt(ciphertext).toString()) as SmsMessage);
    return true;
  } catch (error) {
    logger.warn({ err: error, attemptCount }, 'SMS delivery failed');
    return attemptCount >= MAX_ATTEMPTS;
  }
}

export async function sendDueSms(context: Context): Promise<void> {
  let rows: OutboxRow[];
  do {
    rows = await claimMessages(context.db, { now: context.clock.now() });
    const finishedFlags = await Promise.all(rows.map((row) => attemptDelivery(context, row)));
    const finishedIds = rows.filter((_row, index) => finishedFlags[index]).map(({ id }) => id);
    if (finishedIds.length > 0)
      await context.db.delete(smsOutbox).where(inArray(smsOutbox.id, finishedIds));
  } while (rows.length === BATCH_SIZE);
}

export const smsSweep: Sweep = { name: 'send-sms', intervalMs: 500, run: sendDueSms };
