import { once } from 'node:events';
import { createServer } from 'node:http';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createKannelSender } from './kannel';

async function sendWithStatus(status, logger = { error: vi.fn() }) {
  const gateway = createServer((_request, response) => response.writeHead(status).end()).listen(
    0,
    '127.0.0.1'
  );
  onTestFinished(() => gateway.close());
  await once(gateway, 'listening');
  const url = `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms?password=secret`;
  return createKannelSender(url, logger).send({ phone: '+967771234567', text: 'رمز' });
}

describe('createKannelSender', () => {
  it('rejects on 503, so that the job is retried', async () => {
    await expect(sendWithStatus(503)).rejects.toThrow(/^Kannel replied with status 503$/);
  });

  it.each([400, 403])('logs %i without the URL and does not retry', async (status) => {
    const logger = { error: vi.fn() };
    await sendWithStatus(status, logger);
    expect(logger.error.mock.calls).toEqual([[{ status }, 'Kannel rejected a message']]);
  });
});
