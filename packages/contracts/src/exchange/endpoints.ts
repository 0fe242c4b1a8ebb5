import { z } from 'zod';

import { defineEndpoint, defineRefusal, idParamsSchema, idSchema, type Wire } from '../http';
import { paymentFields } from '../ledger';
import { amountSchema, currencySchema, formatMoney, type Money } from '../money';
import { createTextSchema } from '../text';
import { MINUTE_MS, timestampSchema } from '../time';
import { exchangeTermsSchema } from './calculate';

export const QUOTE_LIFETIME_MS = MINUTE_MS;

const quoteSchema = exchangeTermsSchema.extend({
  quoteToken: z.string(),
  expiresAt: timestampSchema,
});
export type ExchangeQuote = Wire<typeof quoteSchema>;

const exchangeSchema = exchangeTermsSchema.extend({
  id: idSchema,
  userId: idSchema,
  createdAt: timestampSchema,
});

export const exchangeEndpoints = {
  createQuote: defineEndpoint({
    method: 'POST',
    path: '/exchanges/quotes',
    summary: 'Get a single-use quote that is valid for 60 seconds',
    access: 'subscriber',
    body: z.object({
      fromCurrency: currencySchema,
      fromAmount: amountSchema,
      toCurrency: currencySchema,
    }),
    response: quoteSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/exchanges',
    summary: "Accept a quote and exchange between the caller's own wallets",
    access: 'subscriber',
    idempotency: 'required',
    body: z.object({ quoteToken: createTextSchema({ max: 500 }), ...paymentFields }),
    response: exchangeSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/exchanges/:id',
    summary: 'Get an exchange as its owner',
    access: 'subscriber',
    params: idParamsSchema,
    response: exchangeSchema,
  }),
};

export const exchangeRefusals = {
  sameCurrency: defineRefusal('same_currency', 422, {
    en: 'Choose two different currencies',
    ar: 'اختر عملتين مختلفتين',
  }),
  amountTooSmall: defineRefusal('exchange_amount_too_small', 422, {
    en: 'This amount is too small to exchange',
    ar: 'هذا المبلغ أقل من أن يُصرف',
  }),
  amountTooLarge: defineRefusal('exchange_amount_too_large', 422, {
    en: 'This amount is too large for one exchange',
    ar: 'هذا المبلغ أكبر من المسموح في مصارفة واحدة',
  }),
  quoteExpired: defineRefusal('quote_expired', 409, {
    en: 'This quote is no longer valid. Nothing was exchanged',
    ar: 'انتهت صلاحية هذا السعر. لم يُخصم أي مبلغ',
  }),
  quoteUsed: defineRefusal('quote_used', 409, {
    en: 'This exchange has already been made',
    ar: 'سبق تنفيذ هذه المصارفة',
  }),
  rateChanged: defineRefusal('rate_changed', 409, ({ amount, currency }: Money) => ({
    en: `The rate has changed: you would now get ${formatMoney(amount, currency, 'en')}. Nothing was exchanged`,
    ar: `تغيّر السعر وأصبح ما تستلمه ${formatMoney(amount, currency, 'ar')}. لم يُخصم أي مبلغ`,
  })),
};
