import { billingRefusals } from '@qamariya/contracts/billing';
import type { z } from 'zod';

import type { Biller, Context } from '#platform';

/** Below the app's 20-second timeout, so that the customer still gets a reply. */
export const BILLER_TIMEOUT_MS = 12_000;

export function requireBiller({ biller }: Context): Biller {
  if (!biller) throw billingRefusals.billerUnavailable();
  return biller;
}

/** Resolves with `undefined` when `call` rejects, times out or returns a value outside `replySchema`. */
export async function callBiller<Reply>(
  { logger }: Pick<Context, 'logger'>,
  replySchema: z.ZodType<Reply>,
  call: (signal: AbortSignal) => Promise<unknown>
): Promise<Reply | undefined> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  // The race enforces the timeout on an adapter that ignores its signal.
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The biller did not reply within ${BILLER_TIMEOUT_MS} ms`));
      controller.abort();
    }, BILLER_TIMEOUT_MS);
  });

  try {
    return replySchema.parse(await Promise.race([call(controller.signal), timeout]));
  } catch (error) {
    logger.warn({ err: error }, 'Biller call failed');
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
