import { z } from 'zod';

import { idSchema, roleSchema, type Wire } from '../http';
import { languageSchema, type LocalizedText } from '../language';
import { timestampSchema } from '../time';

export const KYC_STATUSES = ['pending_kyc', 'verified', 'rejected'] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];

export const CLOSED_ACCOUNT_NAME: LocalizedText = { en: 'Closed account', ar: 'حساب مغلق' };

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  /** Empty until registration is complete. */
  fullName: z.string(),
  dob: z.string().nullable(),
  /** Country of residence. */
  country: z.string(),
  roles: z.array(roleSchema),
  kycStatus: z.enum(KYC_STATUSES),
  lang: languageSchema,
  /** Consent to send crash reports from the user's devices. */
  crashReports: z.boolean(),
  /** Consent to count the user's ad impressions and clicks. */
  adMeasurement: z.boolean(),
  /** The newest version of the privacy notice that the user has accepted, or 0. */
  noticeVersion: z.int(),
  createdAt: timestampSchema,
});
export type User = Wire<typeof userSchema>;
