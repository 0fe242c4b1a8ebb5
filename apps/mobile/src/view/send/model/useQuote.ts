import { isolateText } from '@qamariya/contracts/language';
import { type Money, parseAmount } from '@qamariya/contracts/money';
import { getFirstName } from '@qamariya/contracts/text';

import { useLanguage } from '~/shared/i18n';

import type { SendDraft } from './draft';
import { calculateNetworkFee, type Network } from './networks';

/** `amount` is zero while the typed text is not a valid amount. */
export interface Quote extends Money {
  fee: number;
  total: number;
  feeBasisPoints: number;
  /** The receiver's first name, ready to place in a sentence. */
  firstName: string;
}

export function useQuote(
  { amountText, currency, receiverName }: SendDraft,
  network: Network
): Quote {
  const firstName = isolateText(getFirstName(receiverName).replace(' ', '\u00a0'), useLanguage());
  const amount = parseAmount(amountText, currency).value ?? 0;
  const fee = calculateNetworkFee(network, { amount, currency });
  return {
    amount,
    currency,
    fee,
    total: amount + fee,
    feeBasisPoints: network.feeBasisPoints,
    firstName,
  };
}
