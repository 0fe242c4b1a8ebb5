import { HOUR_MS } from '@qamariya/contracts/time';
import { afterEach, expect, it, vi } from 'vitest';

import { createLogger, runTransaction } from '#platform';
import { smsOutbox } from '#schema/notices';
import { advanceClock, readSms, runConcurrently, setUpTestServer } from '#test';

import { enqueueSms, sendDueSms } from './sms';

const server = setUpTestServer({ logger: createLogger('silent') });

afterEach(() => vi.restoreAllMocks());

function enqueueMessage(phone) {
  return runTransaction(server.context, (tx) => enqueueSms(tx, { phone, text: 'Hello' }));
}

it('sends a message once when several servers sweep together', async () => {
  await enqueueMessage('+967710000001');
  await Promise.all(runConcurrently(5, () => sendDueSms(server.context)));
  expect(await readSms(server, '+967710000001')).toEqual(['Hello']);
});

it('retries a message after the gateway fails', async () => {
  vi.spyOn(server.smsInbox, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));
  await enqueueMessage('+967710000002');
  await advanceClock(server, 31);
  expect(await readSms(server, '+967710000002')).toEqual(['Hello']);
});

it('deletes a message after 12 failed attempts', async () => {
  vi.spyOn(server.smsInbox, 'send').mockRejectedValue(new Error('Gateway unavailable'));
  await enqueueMessage('+967710000003');
  for (let attempt = 0; attempt < 12; attempt += 1) await advanceClock(server, HOUR_MS / 1000);
  await expect.poll(() => server.context.db.$count(smsOutbox)).toBe(0);
});
