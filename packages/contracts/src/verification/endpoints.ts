import { z } from 'zod';

import { defineEndpoint, emptySchema, idSchema, type Wire } from '../http';
import { KYC_STATUSES, userSchema } from '../identity';
import { defineQueue } from '../queues';
import { timestampSchema } from '../time';
import { applicationSchema, itemValuesSchema, verificationItemSchema } from './items';

const draftSchema = applicationSchema.extend({
  /** The items that this draft asks for. */
  items: z.array(verificationItemSchema),
  missingItems: z.array(verificationItemSchema),
});
export type VerificationDraft = Wire<typeof draftSchema>;

const statusSchema = z.object({
  kycStatus: z.enum(KYC_STATUSES),
  /** The state of the latest review. A verified user stays verified during a new one. */
  stage: z.enum(['incomplete', 'in_review', 'item_requested', 'rejected', 'verified']),
  reason: z.string().nullable(),
  requestedItem: verificationItemSchema.nullable(),
  /** The latest approved application, or else the latest one. */
  application: applicationSchema.nullable(),
  draft: draftSchema.nullable(),
});
export type VerificationStatus = Wire<typeof statusSchema>;

const flagSchema = z.object({
  kind: z.enum(['sharedDocument', 'sharedPhoto', 'sharedDevice', 'expiredDocument']),
  /** The number of other accounts, or 1 for an expired document. */
  count: z.int(),
});
export type CaseFlag = Wire<typeof flagSchema>;

/** The `:id` of a case is the applicant's user id. */
export const kycQueue = defineQueue({
  name: 'kyc',
  title: { en: 'Identity', ar: 'توثيق الهوية' },
  details: applicationSchema.extend({
    phone: z.string(),
    /** The verified name that an approval would replace. */
    previousName: z.string().nullable(),
    flags: z.array(flagSchema),
    earlierDecisions: z.array(
      z.object({
        isApproved: z.boolean(),
        reason: z.string().nullable(),
        requestedItem: verificationItemSchema.nullable(),
        decidedAt: timestampSchema.nullable(),
      })
    ),
  }),
});
export type KycDetails = Wire<typeof kycQueue.details>;

export const verificationEndpoints = {
  register: defineEndpoint({
    method: 'POST',
    path: '/registration',
    summary: 'Submit name, date of birth and ID photo for review',
    access: 'subscriber',
    body: itemValuesSchema.shape.identity.extend({ idPhotoRef: idSchema }),
    response: userSchema,
  }),
  getStatus: defineEndpoint({
    method: 'GET',
    path: '/verification',
    summary: 'Get the state of the identity review',
    access: 'subscriber',
    response: statusSchema,
  }),
  startDraft: defineEndpoint({
    method: 'POST',
    path: '/verification/draft',
    summary: 'Start a full application, or get the one in progress',
    access: 'subscriber',
    response: draftSchema,
  }),
  saveItems: defineEndpoint({
    method: 'PATCH',
    path: '/verification/draft',
    summary: 'Save items of the application in progress',
    access: 'subscriber',
    body: itemValuesSchema.partial(),
    response: draftSchema,
  }),
  submitDraft: defineEndpoint({
    method: 'POST',
    path: '/verification/draft/submit',
    summary: 'Submit the application in progress for review',
    access: 'subscriber',
    response: statusSchema,
  }),
  requestItem: defineEndpoint({
    method: 'POST',
    path: '/admin/kyc/:id/request-item',
    summary: 'Close a kyc case by asking the applicant to redo one item',
    access: 'operator',
    params: kycQueue.reject.params,
    body: kycQueue.reject.body.extend({ item: verificationItemSchema }),
    response: emptySchema,
  }),
};
