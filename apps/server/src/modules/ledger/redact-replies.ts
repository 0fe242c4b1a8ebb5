import { and, eq, sql } from 'drizzle-orm';

import { defineJob, enqueueJob, type Transaction } from '#platform';
import { idempotencyRecords as records } from '#schema/ledger';

const PERSONAL_FIELD = /(name|phone|accountNo|district|landmark|note|reason)$/i;

function redactReply(reply: unknown): unknown {
  return JSON.parse(JSON.stringify(reply), (field, value: unknown) =>
    typeof value === 'string' && PERSONAL_FIELD.test(field) ? '' : value
  );
}

/** It scans every stored reply, so it runs as a job: an index would slow down each payment. */
export const redactRepliesJob = defineJob<{ ciphertext: string }>({
  name: 'redact-stored-replies',
  maxAttempts: 25,
  async run({ db, keyring }, { ciphertext }) {
    const identifiers = keyring.decrypt(Buffer.from(ciphertext, 'base64')).toString().split(' ');
    const matchingRecords = await db.select().from(records)
      .where(sql`exists (select from unnest(string_to_array(${records.reply}::text, '"')) quoted_text
        where quoted_text = any(${sql.param(identifiers)}))`);

    for (const { userId, key, reply } of matchingRecords) {
      await db
        .update(records)
        .set({ reply: redactReply(reply) })
        .where(and(eq(records.userId, userId), eq(records.key, key)));
    }
  },
});

/**
 * Blanks the personal fields of every stored reply that has one of `identifiers` (ids and phone
 * numbers) as a value. The keys stay used, so those payments still cannot run twice.
 */
export function enqueueReplyRedaction(tx: Transaction, identifiers: readonly string[]): void {
  const ciphertext = tx.context.keyring.encrypt(identifiers.join(' ')).toString('base64');
  enqueueJob(tx, redactRepliesJob, { ciphertext });
}
