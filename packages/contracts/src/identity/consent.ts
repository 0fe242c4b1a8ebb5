import { z } from 'zod';

import { createPageSchema, defineEndpoint, idSchema, pageQuerySchema, type Wire } from '../http';
import { timestampSchema } from '../time';

/** Raise `version` and set `date` whenever the app's privacy notice changes in substance. */
export const PRIVACY_NOTICE = { version: 1, date: '2027-01-01' };

export const noticeVersionSchema = z.int().min(1).max(PRIVACY_NOTICE.version);

export const CONSENT_KINDS = ['privacyNotice', 'crashReports', 'adMeasurement'] as const;

const consentRecordSchema = z.object({
  id: idSchema,
  kind: z.enum(CONSENT_KINDS),
  isGranted: z.boolean(),
  /** The newest version of the privacy notice that the user had accepted by then. */
  noticeVersion: z.int(),
  createdAt: timestampSchema,
});
export type ConsentRecord = Wire<typeof consentRecordSchema>;

export const consentEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/me/consents',
    summary: 'List every consent given or withdrawn, newest first',
    access: 'subscriber',
    query: pageQuerySchema,
    response: createPageSchema(consentRecordSchema),
  }),
};
