import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  defineRefusal,
  idParamsSchema,
  idSchema,
  type Wire,
} from '../http';
import { paymentFields } from '../ledger';
import { amountSchema, currencySchema } from '../money';
import { createTextSchema, phoneSchema } from '../text';
import { timestampSchema } from '../time';

export const MAX_NOTE_LENGTH = 140;

const transferSchema = z.object({
  id: idSchema,
  fromUserId: idSchema,
  toUserId: idSchema,
  amount: z.int(),
  currency: currencySchema,
  note: z.string(),
  createdAt: timestampSchema,
});

const transferReceiptSchema = transferSchema.extend({
  direction: z.enum(['sent', 'received']),
  /** The recipient's masked name for the sender, and the sender's full name for the recipient. */
  counterpartyName: z.string(),
  /** Shown to the sender only. */
  recipientPhone: z.string().nullable(),
});
export type TransferReceipt = Wire<typeof transferReceiptSchema>;

const recipientSchema = z.object({ phone: z.string(), maskedName: z.string() });
export type Recipient = z.infer<typeof recipientSchema>;

export const transferEndpoints = {
  findRecipient: defineEndpoint({
    method: 'POST',
    path: '/transfers/recipient',
    summary: 'Get the masked name of a subscriber',
    access: 'subscriber',
    body: z.object({ phone: phoneSchema }),
    response: recipientSchema,
  }),
  listRecentRecipients: defineEndpoint({
    method: 'GET',
    path: '/transfers/recipients',
    summary: 'List recent recipients',
    access: 'subscriber',
    response: createPageSchema(recipientSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Transfer money to another subscriber',
    access: 'subscriber',
    idempotency: 'required',
    body: z.object({
      phone: phoneSchema,
      amount: amountSchema,
      currency: currencySchema,
      note: createTextSchema({ min: 0, max: MAX_NOTE_LENGTH }).default(''),
      ...paymentFields,
    }),
    response: transferSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/transfers/:id',
    summary: 'Get a transfer as its sender or recipient',
    access: 'subscriber',
    params: idParamsSchema,
    response: transferReceiptSchema,
  }),
};

export const transferRefusals = {
  selfTransfer: defineRefusal('self_transfer', 422, {
    en: 'You cannot transfer to yourself',
    ar: 'لا يمكنك التحويل إلى نفسك',
  }),
  recipientNotFound: defineRefusal('recipient_not_found', 404, {
    en: 'No subscriber has this number',
    ar: 'لا يوجد مشترك بهذا الرقم',
  }),
  recipientFrozen: defineRefusal('recipient_frozen', 422, {
    en: 'This subscriber cannot receive transfers now',
    ar: 'هذا المشترك لا يستطيع استقبال التحويلات حالياً',
  }),
};
