import { z } from 'zod';

import { createPageSchema, defineEndpoint, idParamsSchema, idSchema, type Wire } from '../http';
import { localizedTextSchema } from '../language';
import { amountSchema, type Currency, currencySchema, parseAmount } from '../money';
import { queueQuerySchema, reasonSchema } from '../queues';
import { remittanceProgressSchema, remittanceSchema } from '../remittances';
import { createTextSchema, nameSchema, normalizeDigits, phoneSchema } from '../text';
import { describeIssue } from '../validation';

/** Leading zeros are dropped because Excel drops them, which would defeat the duplicate check. */
export function normalizeReference(text: string): string {
  return normalizeDigits(text)
    .replace(/\s/g, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/^0+(?=\d+$)/, '')
    .toUpperCase();
}

export const referenceSchema = createTextSchema({ max: 64 })
  .overwrite(normalizeReference)
  .refine(
    (reference) => /^[\p{L}\d/_-]*$/u.test(reference),
    describeIssue({
      en: 'A reference holds only letters, digits, dashes and slashes',
      ar: 'رقم المرجع يتكوّن من حروف وأرقام وشرطات فقط',
    })
  );

export const inboundFieldsSchema = z.object({
  reference: referenceSchema,
  senderName: nameSchema,
  receiverName: nameSchema,
  receiverPhone: phoneSchema,
  amount: amountSchema,
  currency: currencySchema,
});
export type InboundFields = z.output<typeof inboundFieldsSchema>;

/** `inboundFieldsSchema` with `amount` as text in major units. Follow it with `convertAmountField`. */
export const typedInboundFieldsSchema = inboundFieldsSchema.extend({
  amount: createTextSchema({ max: 30 }),
});

/** A `transform` that parses the `amount` text of an object into minor units of its `currency`. */
export function convertAmountField<Fields extends { amount: string; currency: Currency }>(
  fields: Fields,
  payload: z.core.ParsePayload
): Omit<Fields, 'amount'> & { amount: number } {
  const { value, error } = parseAmount(fields.amount, fields.currency);
  if (!error) return { ...fields, amount: value };
  payload.issues.push({
    code: 'custom',
    input: fields.amount,
    path: ['amount'],
    ...describeIssue(error),
  });
  return z.NEVER;
}

/** An outbound or inbound remittance as operators see it. */
export const partnerRemittanceSchema = remittanceSchema
  .pick({
    id: true,
    trackingCode: true,
    partnerReference: true,
    senderName: true,
    receiverName: true,
    receiverPhone: true,
    country: true,
    amount: true,
    currency: true,
    fee: true,
    purpose: true,
    refundReason: true,
  })
  .extend({
    ...remittanceProgressSchema.shape,
    partnerName: localizedTextSchema,
    /** True while the partner's system is being asked for its status. */
    isTracked: z.boolean(),
    /** Set when the partner reported a payout after the refund. */
    disputeStatus: z.enum(['open', 'accepted', 'rejected']).nullable(),
  });
export type PartnerRemittance = Wire<typeof partnerRemittanceSchema>;

export const inboundEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/admin/inbound-remittances',
    summary: 'List the remittances received from partners, newest first',
    access: 'operator',
    query: queueQuerySchema.omit({ state: true }),
    response: createPageSchema(partnerRemittanceSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/admin/inbound-remittances',
    summary: 'Record a remittance from a partner. Repeating its reference adds nothing',
    access: 'operator',
    body: inboundFieldsSchema.extend({ partnerId: idSchema }),
    response: partnerRemittanceSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/admin/inbound-remittances/:id/cancel',
    summary: 'Return an uncollected remittance to the partner that sent it',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: partnerRemittanceSchema,
  }),
};
