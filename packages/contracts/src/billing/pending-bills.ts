import { z } from 'zod';

import { defineQueue } from '../queues';
import { timestampSchema } from '../time';

/** The outcomes of a call to the biller that leave a payment pending. */
export const INCONCLUSIVE_REPLIES = ['pending', 'no_reply', 'not_found'] as const;

/** Payments still pending after 24 hours. Approving marks one as paid, and rejecting refunds it. */
export const pendingBillsQueue = defineQueue({
  name: 'pending-bills',
  title: { en: 'Pending bills', ar: 'الفواتير المعلّقة' },
  details: z.object({
    payerName: z.string(),
    accountNo: z.string(),
    bundleName: z.string().nullable(),
    amount: z.int(),
    providerRef: z.string().nullable(),
    checkCount: z.int(),
    lastReply: z.enum(INCONCLUSIVE_REPLIES).nullable(),
    nextCheckAt: timestampSchema,
  }),
});
