import { defineJob, enqueueJob, type SmsSender, type Transaction } from '#platform';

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
