import http from 'node:http';
import https from 'node:https';

import type { Logger, SmsSender } from '#platform';

const TIMEOUT_MS = 15_000;
const ACCEPTED_STATUS = 202;
/** A malformed message or wrong credentials. Sending it again cannot succeed. */
const FINAL_STATUSES = [400, 403];

/** `fetch` would cost several times the processor time and memory of the remittance it announces. */
function requestStatus(url: URL): Promise<number> {
  return new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).get(url, { timeout: TIMEOUT_MS });
    request.on('response', (response) => resolve(response.resume().statusCode ?? 0));
    request.on('timeout', () =>
      request.destroy(new Error(`Kannel did not reply within ${TIMEOUT_MS} ms`))
    );
    request.on('error', reject);
  });
}

/** Sends SMS through Kannel's sendsms interface. `sendSmsUrl` holds a password: never log it. */
export function createKannelSender(sendSmsUrl: string, logger: Logger): SmsSender {
  return {
    async send({ phone, text }) {
      const url = new URL(sendSmsUrl);
      const fields = {
        ...Object.fromEntries(url.searchParams),
        to: phone,
        text,
        coding: '2',
        charset: 'UTF-8',
      };
      url.search = new URLSearchParams(fields).toString();

      const status = await requestStatus(url);
      if (FINAL_STATUSES.includes(status)) logger.error({ status }, 'Kannel rejected a message');
      else if (status !== ACCEPTED_STATUS) throw new Error(`Kannel replied with status ${status}`);
    },
  };
}
