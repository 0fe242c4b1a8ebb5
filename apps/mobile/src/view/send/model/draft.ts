import { type Currency, formatAmount } from '@qamariya/contracts/money';
import {
  OWN_NETWORK_COUNTRY,
  type Remittance,
  type RemittancePurpose,
} from '@qamariya/contracts/remittances';

export interface SendDraft {
  country: string;
  /** Null for the own network. */
  partnerId: string | null;
  receiverName: string;
  receiverPhone: string;
  amountText: string;
  currency: Currency;
  purpose: RemittancePurpose;
}

export const EMPTY_DRAFT: SendDraft = {
  country: OWN_NETWORK_COUNTRY,
  partnerId: null,
  receiverName: '',
  receiverPhone: '',
  amountText: '',
  currency: 'YER',
  purpose: 'family_support',
};

export function createRepeatDraft(remittance: Remittance): SendDraft {
  const { country, partnerId, receiverName, receiverPhone, amount, currency, purpose } = remittance;
  return {
    country,
    partnerId,
    receiverName,
    receiverPhone: receiverPhone ?? '',
    amountText: formatAmount(amount, currency),
    currency,
    purpose: purpose ?? EMPTY_DRAFT.purpose,
  };
}
