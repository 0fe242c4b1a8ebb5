import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idSchema,
  timePageQuerySchema,
  type Wire,
} from '../http';
import { createTextSchema } from '../text';
import { dateSchema, timestampSchema } from '../time';

const auditEntrySchema = z.object({
  id: idSchema,
  /** A stable code, such as `kyc.approved`. */
  action: z.string(),
  /** In the language of Accept-Language. */
  summary: z.string(),
  detail: z.string().nullable(),
  operatorId: idSchema,
  operatorName: z.string(),
  subjectUserId: idSchema.nullable(),
  subjectName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AuditEntry = Wire<typeof auditEntrySchema>;

export const auditEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/admin/audit',
    summary: 'Search operator actions, newest first',
    access: 'operator',
    query: timePageQuerySchema.extend({
      /** Part of a summary, of a reason, or of the name or phone of an operator or customer. */
      q: createTextSchema({ min: 0, max: 100 }).optional(),
      /** Limits the list to actions by or about this user. */
      userId: idSchema.optional(),
      /** An Asia/Aden date. */
      date: dateSchema.optional(),
    }),
    response: createPageSchema(auditEntrySchema),
  }),
};
