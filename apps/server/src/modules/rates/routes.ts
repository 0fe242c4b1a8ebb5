import { FOREIGN_CURRENCIES, RATE_DECIMALS, rateEndpoints } from '@qamariya/contracts/rates';
import { getAdenDate } from '@qamariya/contracts/time';

import { defineRoute, type Route } from '#platform';

import { getCurrentRates } from './current-rates';

export const routes: Route[] = [
  defineRoute(rateEndpoints.getCurrent, async ({ context }) => {
    const { zone, quotes, createdAt } = await getCurrentRates(context.db);
    const rates = Object.fromEntries(
      FOREIGN_CURRENCIES.map((currency) => [
        currency,
        (quotes[currency].buy + quotes[currency].sell) / 2 / 10 ** RATE_DECIMALS,
      ])
    );
    return { base: 'YER' as const, date: getAdenDate(createdAt), zone, rates, quotes, createdAt };
  }),
];
