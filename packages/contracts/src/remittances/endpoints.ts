import { z } from 'zod';

import { countryCodeSchema } from '../geography';
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../http';
import { paymentFields } from '../ledger';
import { amountSchema, currencySchema } from '../money';
import { createTextSchema, nameSchema, normalizeTrackingCode, phoneSchema } from '../text';
import { describeIssue } from '../validation';
import { REMITTANCE_PURPOSES } from './purposes';
import { remittanceSchema, voucherSchema } from './remittance';
import { REMITTANCE_CHANNELS } from './states';

/** The only country in which the company has branches. */
export const OWN_NETWORK_COUNTRY = 'YE';

const tariffSchema = z.object({
  feeBasisPoints: z.int(),
  minimumFees: z.record(currencySchema, z.int()),
});
export type Tariff = z.infer<typeof tariffSchema>;

const recentReceiverSchema = z.object({
  receiverName: z.string(),
  receiverPhone: z.string(),
  country: z.string(),
  partnerId: idSchema.nullable(),
  currency: currencySchema,
});
export type RecentReceiver = z.infer<typeof recentReceiverSchema>;

const createBodySchema = z
  .object({
    channel: z.enum(REMITTANCE_CHANNELS),
    partnerId: idSchema.nullable().default(null),
    country: countryCodeSchema,
    receiverName: nameSchema,
    receiverPhone: phoneSchema,
    amount: amountSchema,
    currency: currencySchema,
    purpose: z.enum(REMITTANCE_PURPOSES),
    ...paymentFields,
  })
  .refine(({ channel, partnerId }) => (channel === 'partner') === (partnerId !== null), {
    path: ['partnerId'],
    ...describeIssue({
      en: 'Choose either our own network or one partner',
      ar: 'اختر شبكتنا أو إحدى الشركات الشريكة',
    }),
  });

export const remittanceEndpoints = {
  getTariff: defineEndpoint({
    method: 'GET',
    path: '/remittances/tariff',
    summary: 'Get the fee of the own network',
    access: 'public',
    response: tariffSchema,
  }),
  listRecentReceivers: defineEndpoint({
    method: 'GET',
    path: '/remittances/receivers',
    summary: 'List recent receivers',
    access: 'subscriber',
    response: createPageSchema(recentReceiverSchema),
  }),
  listIncoming: defineEndpoint({
    method: 'GET',
    path: '/remittances/incoming',
    summary: 'List the uncollected remittances sent to the phone of the signed-in user',
    access: 'subscriber',
    query: pageQuerySchema,
    response: createPageSchema(remittanceSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/remittances',
    summary: 'Send a remittance on the own network or through a partner',
    access: 'subscriber',
    idempotency: 'required',
    body: createBodySchema,
    response: remittanceSchema,
  }),
  receive: defineEndpoint({
    method: 'POST',
    path: '/remittances/receive',
    summary: 'Collect a remittance into the wallet, or get its cash voucher',
    access: 'subscriber',
    idempotency: 'optional',
    body: z.object({
      trackingCode: createTextSchema({ max: 40 }).overwrite(normalizeTrackingCode),
      senderName: createTextSchema({ max: 100 }),
      payout: z.enum(['wallet', 'cash']).default('wallet'),
    }),
    response: remittanceSchema
      .pick({ id: true, status: true, amount: true, currency: true })
      .extend({ voucher: voucherSchema.optional() }),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/remittances/:id',
    summary: 'Get a remittance as its sender or receiver',
    access: 'subscriber',
    params: idParamsSchema,
    response: remittanceSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/remittances/:id/cancel',
    summary: 'Cancel and refund a remittance, or request that once a partner has it',
    access: 'subscriber',
    idempotency: 'optional',
    params: idParamsSchema,
    response: remittanceSchema,
  }),
};
