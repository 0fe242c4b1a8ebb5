import { sql } from 'drizzle-orm';

import { remittances } from '#schema/remittances';

const { channel, senderId, status } = remittances;

/** They hold literals instead of parameters, so that the planner can match the partial indexes. */
export const remittanceFilters = {
  open: sql`${status} in ('created', 'sent', 'available')`,
  outbound: sql`(${channel} = 'partner' and ${senderId} is not null)`,
  inbound: sql`${senderId} is null`,
  unclaimed: sql`(${channel} = 'own' and ${status} = 'available')`,
};
