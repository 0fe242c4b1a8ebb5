import type { ExchangeTerms } from '@qamariya/contracts/exchange';
import { type Currency, CURRENCY_SYMBOLS } from '@qamariya/contracts/money';
import { formatRate } from '@qamariya/contracts/rates';

import { useLanguage } from '~/shared/i18n';

import { useMessages } from './messages';

interface RateRow {
  label: string;
  value: string;
}

/** Describes the rates that an exchange applies: one against YER, and two between USD and SAR. */
export function useRateRows(terms: ExchangeTerms | undefined): RateRow[] {
  const t = useMessages();
  const symbol = CURRENCY_SYMBOLS.YER[useLanguage()];
  if (!terms) return [];

  function describeRate(
    key: 'buyRate' | 'sellRate',
    currency: Currency,
    rate: number | null
  ): RateRow[] {
    if (currency === 'YER' || rate === null) return [];
    return [{ label: t(key, { currency: t(currency) }), value: `${formatRate(rate)} ${symbol}` }];
  }

  return [
    ...describeRate('buyRate', terms.fromCurrency, terms.buyRate),
    ...describeRate('sellRate', terms.toCurrency, terms.sellRate),
  ];
}
