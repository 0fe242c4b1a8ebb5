import { z } from 'zod';

import { activityEndpoints } from '../activity';
import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { deviceEndpoints, userSchema } from '../identity';
import { walletSchema } from '../ledger';
import { reasonSchema } from '../queues';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';
import { GRANTABLE_ROLES } from './roles';

const profileSchema = userSchema.pick({
  id: true,
  phone: true,
  fullName: true,
  roles: true,
  kycStatus: true,
});

const customerSummarySchema = profileSchema.extend({
  /** Set when the search text is the tracking code of a remittance. */
  remittanceParty: z.enum(['sender', 'receiver']).optional(),
});
export type CustomerSummary = Wire<typeof customerSummarySchema>;

const customerSchema = profileSchema.extend({
  wallets: z.array(walletSchema),
  /** Null unless the wallets are frozen. */
  freezeReason: z.string().nullable(),
  /** Null unless debits are locked now because of wrong PINs. */
  pinLockedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});
export type Customer = Wire<typeof customerSchema>;

const commonFields = { access: 'operator', params: idParamsSchema } as const;

export const customerEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/admin/customers',
    summary: 'Find customers by phone, name or tracking code, newest first',
    access: 'operator',
    query: pageQuerySchema.extend({
      q: createTextSchema({ min: 0, max: 100 }).optional(),
      role: z.enum(GRANTABLE_ROLES).optional(),
    }),
    response: createPageSchema(customerSummarySchema),
  }),
  get: defineEndpoint({
    ...commonFields,
    method: 'GET',
    path: '/admin/customers/:id',
    summary: 'Get a customer with their wallets',
    response: customerSchema,
  }),
  listActivity: defineEndpoint({
    ...activityEndpoints.list,
    ...commonFields,
    path: '/admin/customers/:id/activity',
    summary: 'List the money movements of a customer',
  }),
  listDevices: defineEndpoint({
    ...deviceEndpoints.list,
    ...commonFields,
    path: '/admin/customers/:id/devices',
    summary: 'List the devices of a customer',
  }),
  setFrozen: defineEndpoint({
    ...commonFields,
    method: 'PUT',
    path: '/admin/customers/:id/frozen',
    summary: 'Freeze or unfreeze all wallets of a customer',
    body: z.object({ frozen: z.boolean(), reason: reasonSchema }),
    response: emptySchema,
  }),
  setRole: defineEndpoint({
    ...commonFields,
    method: 'PATCH',
    path: '/admin/customers/:id/roles',
    summary: 'Grant or remove one role',
    body: z.object({ role: z.enum(GRANTABLE_ROLES), granted: z.boolean() }),
    response: emptySchema,
  }),
};
