import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema } from '../http';
import { partnerReportSchema } from '../partners';
import { remittanceSchema } from '../remittances';
import { convertAmountField, inboundFieldsSchema, referenceSchema } from './inbound';

/** Its types differ from those that we send, so our own signed messages cannot be replayed to us. */
const incomingMessageSchema = z.discriminatedUnion('type', [
  partnerReportSchema.extend({ type: z.literal('remittance.updated'), id: idSchema }),
  inboundFieldsSchema
    .extend({ type: z.literal('inbound.create'), amount: z.string().regex(/^\d[\d.]{0,19}$/) })
    .transform(convertAmountField),
  z.object({ type: z.enum(['inbound.status', 'inbound.cancel']), reference: referenceSchema }),
]);
export type IncomingMessage = z.output<typeof incomingMessageSchema>;

export const partnerMessageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/partners/:id/messages',
  summary: 'Receive a message from a connected partner, signed with Standard Webhooks',
  access: 'partner',
  params: idParamsSchema,
  body: incomingMessageSchema,
  response: remittanceSchema.pick({ id: true, trackingCode: true, status: true }),
});
