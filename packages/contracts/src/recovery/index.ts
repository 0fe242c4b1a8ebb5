import { z } from 'zod';

import { defineEndpoint, defineRefusal, emptySchema, idSchema, type Wire } from '../http';
import { deviceInfoSchema, identityEndpoints, pinDigestSchema } from '../identity';
import { MAX_VIDEO_BYTES } from '../media';
import { defineQueue } from '../queues';
import { createTextSchema, phoneSchema } from '../text';
import { dateSchema, timestampSchema } from '../time';
import { applicationSchema } from '../verification';

const challengeSchema = z.object({
  /** Authorizes one video upload. */
  token: z.string(),
  spokenDigits: z.string(),
  expiresAt: timestampSchema,
});
export type RecoveryChallenge = Wire<typeof challengeSchema>;

export const recoveryEndpoints = {
  start: defineEndpoint({
    method: 'POST',
    path: '/recoveries',
    summary: 'Start recovering an account with a sign-in code and a new PIN',
    access: 'public',
    body: identityEndpoints.checkOtp.body.extend({
      newPinDigest: pinDigestSchema,
      /** Names the account when its number is lost. `phone` is then the new number. */
      lostAccount: z.object({ phone: phoneSchema, dob: dateSchema }).optional(),
      device: deviceInfoSchema.optional(),
    }),
    response: challengeSchema,
  }),
  submitVideo: defineEndpoint({
    method: 'POST',
    path: '/recoveries/video',
    summary: 'Upload the selfie video of a recovery, which submits it for review',
    access: 'public',
    upload: { maxBytes: MAX_VIDEO_BYTES },
    body: z.object({ token: createTextSchema({ max: 100 }) }),
    response: emptySchema,
  }),
  getPending: defineEndpoint({
    method: 'GET',
    path: '/recoveries/pending',
    summary: 'Get the time of the latest undecided recovery of the signed-in account',
    access: 'subscriber',
    response: z.object({ requestedAt: timestampSchema.nullable() }),
  }),
  cancelPending: defineEndpoint({
    method: 'POST',
    path: '/recoveries/pending/cancel',
    summary: 'Cancel every undecided recovery of the signed-in account',
    access: 'subscriber',
    body: z.object({ pinDigest: pinDigestSchema }),
    response: emptySchema,
  }),
};

export const recoveryQueue = defineQueue({
  name: 'recoveries',
  title: { en: 'Account recovery', ar: 'استعادة الحسابات' },
  details: z.object({
    /** The number that the account had when the recovery was requested. */
    accountPhone: z.string(),
    /** The number that an approval moves the account to. */
    newPhone: z.string().nullable(),
    videoRef: idSchema,
    spokenDigits: z.string(),
    isKnownDevice: z.boolean(),
    application: applicationSchema.nullable(),
  }),
});
export type RecoveryDetails = Wire<typeof recoveryQueue.details>;

export const recoveryRefusals = {
  accountNotFound: defineRefusal('recovery_account_not_found', 404, {
    en: 'No account matches these details. Check the old number and the date of birth',
    ar: 'لا يوجد حساب يطابق هذه البيانات. تأكد من الرقم السابق وتاريخ الميلاد',
  }),
  phoneTaken: defineRefusal('phone_taken', 409, {
    en: 'The new number already has an account',
    ar: 'الرقم الجديد مرتبط بحساب آخر',
  }),
  expired: defineRefusal('recovery_expired', 422, {
    en: 'This request has expired. Go back and start again',
    ar: 'انتهت مهلة هذا الطلب. ارجع وابدأ من جديد',
  }),
};
