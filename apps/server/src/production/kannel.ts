import type { Logger, SmsSender } from '#platform';

const TIMEOUT_MS = 15_000;
const ACCEPTED_STATUS = 202;
/** A malformed message or wrong credentials. Sending it again cannot succeed. */
const FINAL_STATUSES = [400, 403];

/** Sends SMS through Kannel's sendsms interface. `sendSmsUrl` holds a password: never log it. */
export function createKannelSender(sendSmsUrl: string, logger: Logger): SmsSender {
  return {
    async send({ phone, text }) {
      const url = new URL(sendSmsUrl);
      for (const [name, value] of Object.entries({
        to: phone,
        text,
        coding: '2',
        charset: 'UTF-8',
      })) {
        url.searchParams.set(name, value);
      }

      const { status, body } = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
        (error: Error) => {
          // The original message may quote the URL.
          throw new Error(`Kannel request failed with ${error.name}`);
        }
      );
      await body?.cancel();

      if (FINAL_STATUSES.includes(status)) logger.error({ status }, 'Kannel rejected a message');
      else if (status !== ACCEPTED_STATUS) throw new Error(`Kannel replied with status ${status}`);
    },
  };
}
