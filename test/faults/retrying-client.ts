import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createApiClient } from '../../dev/server/api-client';

const MAX_ATTEMPTS = 400;
const RETRY_DELAY_MS = 150;

export function isRefusal(error) {
  return error.status < 500;
}

/** Repeats `send` until it gets a definite answer: a success or a refusal. */
export async function retryUntilAnswered(send) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await send();
    } catch (error) {
      if (isRefusal(error) || attempt === MAX_ATTEMPTS) throw error;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

/** Without `reusesKeys`, each attempt has a new key, so the server cannot recognize a repeat. */
export function connectAccount(url, account, { reusesKeys }) {
  const callOnce = createApiClient(url, account.token);
  return {
    ...account,
    call(endpoint, options) {
      const idempotencyKey = reusesKeys ? randomUUID() : undefined;
      return retryUntilAnswered(() => callOnce(endpoint, { ...options, idempotencyKey }));
    },
  };
}
