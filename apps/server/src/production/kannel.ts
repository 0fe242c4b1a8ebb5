import { Pool } from 'undici';

import type { Logger, SmsSender } from '#platform';

const TIMEOUT_MS = 15_000;
const ACCEPTED_STATUS = 202;
/** A malformed message or wrong credentials. Sending it again cannot succeed. */
const FINAL_STATUSES = [400, 403];

/** Sends SMS through Kannel's sendsms interface. `sendSmsUrl` holds a password: never log it. */
export function createKannelSender(sendSmsUrl: string, logger: Logger): SmsSender {
  const { origin, pathname, searchParams } = new URL(sendSmsUrl);
  // `fetch` would cost several times the processor time of the remittance that it announces.
  const pool = new Pool(origin, { headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });

  return {
    async send({ phone, text }) {
      const fields = new URLSearchParams({ to: phone, text, coding: '2', charset: 'UTF-8' });
      const { statusCode: status, body } = await pool.request({
        method: 'GET',
        path: `${pathname}?${fields.toString()}&${searchParams.toString()}`,
      });
      await body.dump();

      if (FINAL_STATUSES.includes(status)) logger.error({ status }, 'Kannel rejected a message');
      else if (status !== ACCEPTED_STATUS) throw new Error(`Kannel replied with status ${status}`);
    },
  };
}
