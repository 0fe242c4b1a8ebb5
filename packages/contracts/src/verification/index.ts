import { z } from 'zod';

import { defineEndpoint, defineRefusal, idSchema, type Wire } from '../http';
import { KYC_STATUSES, userSchema } from '../identity';
import { defineQueue } from '../queues';
import { nameSchema } from '../text';
import { dateSchema } from '../time';

export const MINIMUM_AGE = 18;

export const verificationRefusals = {
  underage: defineRefusal('underage', 422, {
    en: `You must be ${MINIMUM_AGE} or older to open an account`,
    ar: `يجب ألا يقل عمرك عن ${MINIMUM_AGE} سنة لفتح حساب`,
  }),
  alreadyVerified: defineRefusal('already_verified', 409, {
    en: 'Your identity is already verified',
    ar: 'هويتك موثّقة بالفعل',
  }),
};

export const verificationEndpoints = {
  register: defineEndpoint({
    method: 'POST',
    path: '/registration',
    summary: 'Submit name, date of birth and ID photo for review',
    access: 'subscriber',
    body: z.object({ fullName: nameSchema, dob: dateSchema, idPhotoRef: idSchema }),
    response: userSchema,
  }),
  getStatus: defineEndpoint({
    method: 'GET',
    path: '/verification',
    summary: 'Get the state of the identity review',
    access: 'subscriber',
    response: z.object({ kycStatus: z.enum(KYC_STATUSES), reason: z.string().nullable() }),
  }),
};

/** The `:id` of a case is the applicant's user id. */
export const kycQueue = defineQueue({
  name: 'kyc',
  title: { en: 'Identity', ar: 'توثيق الهوية' },
  details: z.object({ phone: z.string(), dob: z.string(), idPhotoRef: idSchema }),
});
export type KycDetails = Wire<typeof kycQueue.details>;
