import { z } from 'zod';

import type { Currency } from '../money';
import { createTextSchema } from '../text';

/** What a partner says about a remittance that we sent, in a callback or in a reply. */
export const partnerReportSchema = z.object({
  status: z.enum(['sent', 'available', 'paid', 'cancelled', 'failed']),
  reference: createTextSchema({ min: 0, max: 64 }).nullish(),
  reason: createTextSchema({ min: 0, max: 500 }).nullish(),
});
export type PartnerReport = z.infer<typeof partnerReportSchema>;

export const partnerReplySchema = z.union([
  partnerReportSchema,
  z.object({ status: z.literal('unknown') }),
]);
export type PartnerReply = z.infer<typeof partnerReplySchema>;

interface CreateMessage {
  type: 'remittance.create';
  id: string;
  trackingCode: string;
  senderName: string;
  receiverName: string;
  receiverPhone: string;
  country: string;
  /** A decimal string in major units. */
  amount: string;
  currency: Currency;
  purpose: string | null;
}

/** A message that we send to a partner. */
export type OutgoingMessage =
  CreateMessage | { type: 'remittance.status' | 'remittance.cancel'; id: string };
