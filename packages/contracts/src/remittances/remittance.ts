import { z } from 'zod';

import { idSchema, type Wire } from '../http';
import { localizedTextSchema } from '../language';
import { currencySchema } from '../money';
import { timestampSchema } from '../time';
import { REMITTANCE_PURPOSES } from './purposes';
import {
  REMITTANCE_ACTIONS,
  REMITTANCE_ACTORS,
  REMITTANCE_CHANNELS,
  REMITTANCE_STATUSES,
} from './states';

/** The fields from which a remittance's timeline is drawn. */
export const remittanceProgressSchema = z.object({
  status: z.enum(REMITTANCE_STATUSES),
  /** True when a partner pays it out, and false when the company does. */
  isOutbound: z.boolean(),
  /** Who cancelled or failed it. `system` means that it expired. */
  refundedBy: z.enum(REMITTANCE_ACTORS).nullable(),
  createdAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
  availableAt: timestampSchema.nullable(),
  paidAt: timestampSchema.nullable(),
  refundedAt: timestampSchema.nullable(),
  cancelRequestedAt: timestampSchema.nullable(),
});
export type RemittanceProgress = Wire<typeof remittanceProgressSchema>;

export const remittanceSchema = remittanceProgressSchema.extend({
  id: idSchema,
  trackingCode: z.string(),
  /** Whether the caller is its sender or its receiver. */
  direction: z.enum(['sent', 'received']),
  channel: z.enum(REMITTANCE_CHANNELS),
  partnerId: idSchema.nullable(),
  partnerName: localizedTextSchema.nullable(),
  partnerReference: z.string().nullable(),
  senderId: idSchema.nullable(),
  /** Masked for the receiver until the remittance is paid. */
  senderName: z.string(),
  receiverName: z.string(),
  /** Shown to the sender only, like `purpose`, `refundReason` and `collectorName`. */
  receiverPhone: z.string().nullable(),
  country: z.string(),
  amount: z.int(),
  currency: currencySchema,
  fee: z.int(),
  purpose: z.enum(REMITTANCE_PURPOSES).nullable(),
  refundReason: z.string().nullable(),
  /** The owner of the wallet that it was paid into. */
  collectorName: z.string().nullable(),
  /** The branch that paid it in cash. */
  payoutBranchName: z.string().nullable(),
  /** When it refunds itself if nobody collects it. */
  expiresAt: timestampSchema.nullable(),
  actions: z.array(z.enum(REMITTANCE_ACTIONS)),
});
export type Remittance = Wire<typeof remittanceSchema>;

/** What a customer shows at a branch. It holds no phone number and no sender's name. */
export const voucherSchema = z.object({
  trackingCode: z.string(),
  receiverName: z.string(),
  /** `not_receiver`: the caller asked for a wallet credit that only the receiver may have. */
  reason: z.enum(['requested', 'not_receiver']),
});
export type Voucher = z.infer<typeof voucherSchema>;
