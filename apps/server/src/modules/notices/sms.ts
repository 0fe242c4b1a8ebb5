import { HOUR_MS } from '@qamariya/contracts/time';
import { sql } from 'drizzle-orm';

import { defineJob, enqueueJob, type SmsSender, type Sweep, type Transaction } from '#platform';

type SmsMessage = Parameters<SmsSender['send']>[0];

export const sendSmsJob = defineJob<{ ciphertext: string }>({
  name: 'send-sms',
  maxAttempts: 8,
  async run({ keyring, sms }, { ciphertext }) {
    const plaintext = keyring.decrypt(Buffer.from(ciphertext, 'base64')).toString();
    await sms.send(JSON.parse(plaintext) as SmsMessage);
  },
});

/** Sends `message` after `tx` commits. The payload is encrypted, since it holds a phone and codes. */
export function enqueueSms(tx: Transaction, message: SmsMessage): void {
  const ciphertext = tx.context.keyring.encrypt(JSON.stringify(message)).toString('base64');
  enqueueJob(tx, sendSmsJob, { ciphertext });
}

/** The job queue keeps a job that has used all its attempts, and with it the recipient's phone. */
export const undeliveredSmsSweep: Sweep = {
  name: 'delete-undelivered-sms',
  intervalMs: HOUR_MS,
  run: ({ db }) =>
    db.execute(sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs
      where task_identifier = ${sendSmsJob.name} and attempts >= max_attempts))`),
};
