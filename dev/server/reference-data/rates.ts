import { getCurrentRates, publishRates } from '@qamariya/server/modules/rates';

import type { DevServer } from '../dev-server';

export function loadRates({ context }: DevServer): Promise<void> {
  return publishRates(context, {
    zone: 'sanaa',
    quotes: { USD: { buy: 53_000, sell: 53_500 }, SAR: { buy: 13_980, sell: 14_020 } },
  });
}

/** Publishes the current rates again, as an operator does each day, so that they are not stale. */
export async function republishRates({ context }: DevServer): Promise<void> {
  await publishRates(context, await getCurrentRates(context.db));
}
