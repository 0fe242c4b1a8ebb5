import { z } from 'zod';

import { type Currency, CURRENCY_DECIMALS, currencySchema } from '../money';
import { type Quotes, RATE_DECIMALS } from '../rates';

const YER_RATE = 10 ** RATE_DECIMALS;

export const exchangeTermsSchema = z.object({
  fromCurrency: currencySchema,
  fromAmount: z.int(),
  toCurrency: currencySchema,
  toAmount: z.int(),
  /** The rate at which the company buys `fromCurrency`. Null for YER. */
  buyRate: z.int().nullable(),
  /** The rate at which the company sells `toCurrency`. Null for YER. */
  sellRate: z.int().nullable(),
});
export type ExchangeTerms = z.infer<typeof exchangeTermsSchema>;

function getMinorUnitScale(currency: Currency): bigint {
  return BigInt(10 ** CURRENCY_DECIMALS[currency]);
}

/** Prices an exchange through YER. It rounds down once, so no sequence of exchanges gains money. */
export function calculateExchange(
  quotes: Quotes,
  {
    fromCurrency,
    fromAmount,
    toCurrency,
  }: Pick<ExchangeTerms, 'fromCurrency' | 'fromAmount' | 'toCurrency'>
): ExchangeTerms {
  const buyRate = fromCurrency === 'YER' ? null : quotes[fromCurrency].buy;
  const sellRate = toCurrency === 'YER' ? null : quotes[toCurrency].sell;
  const dividend = BigInt(fromAmount) * BigInt(buyRate ?? YER_RATE) * getMinorUnitScale(toCurrency);
  const divisor = BigInt(sellRate ?? YER_RATE) * getMinorUnitScale(fromCurrency);
  const toAmount = Number(dividend / divisor);
  return { fromCurrency, fromAmount, toCurrency, toAmount, buyRate, sellRate };
}
