import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idSchema,
  timePageQuerySchema,
  type Wire,
} from '../http';
import { currencySchema } from '../money';
import { timestampSchema } from '../time';

export const ACTIVITY_TYPES = [
  'remittance',
  'transfer',
  'bill',
  'bundle',
  'cash',
  'exchange',
  'market',
  'delivery',
  'ad',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** Maps each kind of activity row to the type that the list filters by. */
export const ACTIVITY_TYPE_BY_KIND = {
  remittance_sent: 'remittance',
  remittance_received: 'remittance',
  transfer_sent: 'transfer',
  transfer_received: 'transfer',
  bill: 'bill',
  bundle: 'bundle',
  deposit: 'cash',
  deposit_reversal: 'cash',
  withdrawal: 'cash',
  exchange_sold: 'exchange',
  exchange_bought: 'exchange',
  purchase: 'market',
  sale: 'market',
  refund_received: 'market',
  refund_paid: 'market',
  debt_payment: 'market',
  courier_earning: 'delivery',
  courier_hand_in: 'delivery',
  ad: 'ad',
} as const satisfies Record<string, ActivityType>;
export type ActivityKind = keyof typeof ACTIVITY_TYPE_BY_KIND;

export const ACTIVITY_STATUSES = ['pending', 'completed', 'cancelled', 'failed'] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

const activityItemSchema = z.object({
  /** The id of the movement. Unique together with `kind`. */
  id: idSchema,
  /** The id of the record whose screen the row opens, such as the order of a refund. */
  refId: idSchema,
  kind: z.enum(Object.keys(ACTIVITY_TYPE_BY_KIND) as ActivityKind[]),
  status: z.enum(ACTIVITY_STATUSES),
  /** Negative when money left the wallet. Includes fees. */
  amount: z.int(),
  currency: currencySchema,
  counterparty: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ActivityItem = Wire<typeof activityItemSchema>;

export const activityEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/activity',
    summary: 'List money movements, newest first',
    access: 'subscriber',
    query: timePageQuerySchema.extend({
      type: z.enum(ACTIVITY_TYPES).optional(),
      status: z.enum(ACTIVITY_STATUSES).optional(),
    }),
    response: createPageSchema(activityItemSchema),
  }),
};
