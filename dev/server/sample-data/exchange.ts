import { exchangeEndpoints } from '@qamariya/contracts/exchange';
import type { Quotes } from '@qamariya/contracts/rates';
import { DAY_MS, HOUR_MS } from '@qamariya/contracts/time';
import { getCurrentRates, publishRates } from '@qamariya/server/modules/rates';

import type { DevServer } from '../dev-server';
import type { People } from './people';

const HISTORY_DAYS = 89;

const EXCHANGES = [
  { hoursAgo: 410, fromCurrency: 'USD', fromAmount: 10_000, toCurrency: 'YER' },
  { hoursAgo: 77, fromCurrency: 'SAR', fromAmount: 20_000, toCurrency: 'YER' },
] as const;

/** Derives plausible earlier rates: a slow rise with two overlaid waves. */
function shiftQuotes({ USD, SAR }: Quotes, daysAgo: number): Quotes {
  const stepCount = Math.round(
    2 * Math.sin(-daysAgo / 1.7) + 4 * Math.sin(daysAgo / 9) - daysAgo / 4
  );
  return {
    USD: { buy: USD.buy + stepCount * 50, sell: USD.sell + stepCount * 50 },
    SAR: { buy: SAR.buy + stepCount * 10, sell: SAR.sell + stepCount * 10 },
  };
}

async function loadRateHistory({ context, clock }: DevServer): Promise<void> {
  const { zone, quotes } = await getCurrentRates(context.db);
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo -= 1) {
    await clock.runInPast(daysAgo * DAY_MS, () =>
      publishRates(context, { zone, quotes: shiftQuotes(quotes, daysAgo) })
    );
  }
}

export async function loadExchange(server: DevServer, { regular }: People): Promise<void> {
  await loadRateHistory(server);
  for (const { hoursAgo, ...body } of EXCHANGES) {
    await server.clock.runInPast(hoursAgo * HOUR_MS, async () => {
      const { quoteToken } = await regular.call(exchangeEndpoints.createQuote, { body });
      await regular.call(exchangeEndpoints.create, {
        body: { quoteToken, pinDigest: regular.pinDigest },
      });
    });
  }
}
