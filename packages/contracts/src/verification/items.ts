import { z } from 'zod';

import { countryCodeSchema } from '../geography';
import { idSchema } from '../http';
import type { LocalizedText } from '../language';
import { createDigitsSchema, createTextSchema, nameSchema } from '../text';
import { dateSchema } from '../time';

export const SPOKEN_DIGIT_COUNT = 4;

export const DOCUMENT_TYPES = ['national_id', 'passport', 'residence_permit'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_NAMES: Record<DocumentType, LocalizedText> = {
  national_id: { en: 'National ID', ar: 'بطاقة شخصية' },
  passport: { en: 'Passport', ar: 'جواز سفر' },
  residence_permit: { en: 'Residence permit', ar: 'بطاقة إقامة' },
};

/** What an applicant provides, in the order in which the app asks. */
export const VERIFICATION_ITEMS = [
  'identity',
  'document',
  'residence',
  'front',
  'back',
  'selfie',
  'video',
] as const;
export const verificationItemSchema = z.enum(VERIFICATION_ITEMS);
export type VerificationItem = (typeof VERIFICATION_ITEMS)[number];

export const VERIFICATION_ITEM_NAMES: Record<VerificationItem, LocalizedText> = {
  identity: { en: 'Name and date of birth', ar: 'الاسم وتاريخ الميلاد' },
  document: { en: 'ID details', ar: 'بيانات الهوية' },
  residence: { en: 'Residence and address', ar: 'الإقامة والعنوان' },
  front: { en: 'Front of the ID', ar: 'الوجه الأمامي للهوية' },
  back: { en: 'Back of the ID', ar: 'الوجه الخلفي للهوية' },
  selfie: { en: 'Selfie', ar: 'صورة الوجه' },
  video: { en: 'Selfie video', ar: 'فيديو التحقق' },
};

export const itemValuesSchema = z.object({
  identity: z.object({ fullName: nameSchema, dob: dateSchema }),
  document: z.object({
    documentType: z.enum(DOCUMENT_TYPES),
    documentNumber: createDigitsSchema(/^[a-z\d]{5,20}$/i, {
      en: 'Enter the number as printed: 5 to 20 digits or Latin letters',
      ar: 'أدخل الرقم كما هو مطبوع: من 5 إلى 20 رقماً أو حرفاً لاتينياً',
    }).toUpperCase(),
    documentExpiry: dateSchema,
    nationality: countryCodeSchema,
  }),
  residence: z.object({
    country: countryCodeSchema,
    address: createTextSchema({ min: 5, max: 200 }),
  }),
  front: idSchema,
  back: idSchema,
  selfie: idSchema,
  video: idSchema,
});
export type ItemValues = z.output<typeof itemValuesSchema>;

/** The content of a draft or a case. A registration fills only the name, `dob` and `idPhotoRef`. */
export const applicationSchema = z.object({
  fullName: z.string(),
  dob: z.string().nullable(),
  documentType: z.enum(DOCUMENT_TYPES).nullable(),
  documentNumber: z.string().nullable(),
  documentExpiry: z.string().nullable(),
  nationality: z.string().nullable(),
  country: z.string().nullable(),
  address: z.string().nullable(),
  idPhotoRef: idSchema.nullable(),
  idBackRef: idSchema.nullable(),
  selfieRef: idSchema.nullable(),
  videoRef: idSchema.nullable(),
  /** The digits that the server chose for the applicant to say in the video. */
  spokenDigits: z.string().nullable(),
});
export type Application = z.output<typeof applicationSchema>;
