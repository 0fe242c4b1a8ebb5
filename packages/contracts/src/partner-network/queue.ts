import { defineQueue } from '../queues';
import { partnerRemittanceSchema } from './inbound';

/** Approving moves a remittance one step on. Rejecting refunds it. */
export const partnerRemittanceQueue = defineQueue({
  name: 'partner-remittances',
  title: { en: 'Partner remittances', ar: 'حوالات الشركاء' },
  details: partnerRemittanceSchema,
});
