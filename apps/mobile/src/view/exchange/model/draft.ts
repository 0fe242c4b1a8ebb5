import type { Wallet } from '@qamariya/contracts/ledger';
import { type Currency, currencySchema } from '@qamariya/contracts/money';

import { formatAmountParam } from '~/entity/wallet';

export interface QuoteInput {
  fromCurrency: Currency;
  fromAmount: number;
  toCurrency: Currency;
}

export interface ExchangeDraft {
  amountText: string;
  fromCurrency: Currency;
  toCurrency: Currency;
}

/** "Do it again" fills these in. `amount` is in minor units. */
export type ExchangeParams = Partial<Record<'from' | 'to' | 'amount', string>>;

/** Choosing the current target as the source swaps the two, so they always differ. */
export function changeFromCurrency(draft: ExchangeDraft, fromCurrency: Currency): ExchangeDraft {
  const toCurrency = fromCurrency === draft.toCurrency ? draft.fromCurrency : draft.toCurrency;
  return { ...draft, fromCurrency, toCurrency };
}

/** Without `params.from`, the source is a funded wallet, and a foreign one if possible. */
export function createDraft(params: ExchangeParams, wallets: readonly Wallet[]): ExchangeDraft {
  const fundedCurrency = wallets.findLast(({ balance }) => balance > 0)?.currency;
  const fromCurrency = currencySchema.catch(fundedCurrency ?? 'SAR').parse(params.from);
  const defaultTarget = fromCurrency === 'YER' ? 'SAR' : 'YER';
  const requestedTarget = currencySchema.catch(defaultTarget).parse(params.to);
  return {
    amountText: formatAmountParam(params.amount, fromCurrency),
    fromCurrency,
    toCurrency: requestedTarget === fromCurrency ? defaultTarget : requestedTarget,
  };
}
