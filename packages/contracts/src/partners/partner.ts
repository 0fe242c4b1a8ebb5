import { z } from 'zod';

import { countryCodeSchema } from '../geography';
import { createPageSchema, defineEndpoint, defineRefusal, idParamsSchema, idSchema } from '../http';
import { localizedTextSchema } from '../language';
import { createLocalizedInputSchema, createTextSchema } from '../text';
import { describeIssue } from '../validation';

const MAX_FEE_BASIS_POINTS = 2000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
export const PARTNER_SECRET_PREFIX = 'whsec_';

/** Plain HTTP is accepted only on loopback, for a gateway on the server's own host. */
function isSecureUrl(text: string): boolean {
  if (!z.url().safeParse(text).success) return false;
  const { protocol, hostname, username, password } = new URL(text);
  if (username !== '' || password !== '') return false;
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}

/** Standard Webhooks specifies the base64 of 24 to 64 bytes. */
function isSigningSecret(text: string): boolean {
  const key = text.slice(PARTNER_SECRET_PREFIX.length);
  return (
    text.startsWith(PARTNER_SECRET_PREFIX) && z.base64().min(32).max(88).safeParse(key).success
  );
}

const partnerSchema = z.object({
  id: idSchema,
  /** In the language of Accept-Language. */
  name: z.string(),
  countries: z.array(z.string()),
  feePercent: z.number(),
  /** `feePercent` × 100. Fees are calculated from this integer. */
  feeBasisPoints: z.int(),
  active: z.boolean(),
});
export type Partner = z.infer<typeof partnerSchema>;

const partnerRecordSchema = partnerSchema.omit({ feePercent: true }).extend({
  name: localizedTextSchema,
  apiUrl: z.string().nullable(),
});
export type PartnerRecord = z.infer<typeof partnerRecordSchema>;

export const partnerInputSchema = z.object({
  name: createLocalizedInputSchema({ max: 60 }),
  countries: z.array(countryCodeSchema).min(1).max(250),
  feeBasisPoints: z
    .int()
    .refine(
      (basisPoints) => basisPoints >= 0 && basisPoints <= MAX_FEE_BASIS_POINTS,
      describeIssue({ en: 'Enter a fee from 0% to 20%', ar: 'أدخل نسبة من 0 إلى 20 بالمئة' })
    ),
  active: z.boolean().default(true),
  /** Null for a partner whose remittances operators move by hand. */
  apiUrl: createTextSchema({ max: 300 })
    .refine(
      isSecureUrl,
      describeIssue({
        en: 'Enter a full https address, with no user name or password',
        ar: 'أدخل عنوان https كاملاً، دون اسم مستخدم أو كلمة مرور',
      })
    )
    .nullable()
    .default(null),
  /** Omit it to keep the stored secret. No endpoint returns it. */
  secret: createTextSchema({ max: 100 })
    .refine(
      isSigningSecret,
      describeIssue({
        en: 'This is not a valid signing secret. Paste all of it, or generate one',
        ar: 'مفتاح التوقيع غير صالح. الصقه كاملاً أو ولّد مفتاحاً جديداً',
      })
    )
    .optional(),
});
export type PartnerInput = z.output<typeof partnerInputSchema>;

export const partnerEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/partners',
    summary: 'List the active partners',
    access: 'subscriber',
    response: createPageSchema(partnerSchema),
  }),
  listAll: defineEndpoint({
    method: 'GET',
    path: '/admin/partners',
    summary: 'List every partner',
    access: 'operator',
    response: createPageSchema(partnerRecordSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/admin/partners',
    summary: 'Add a partner',
    access: 'operator',
    body: partnerInputSchema,
    response: partnerRecordSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/admin/partners/:id',
    summary: 'Change a partner',
    access: 'operator',
    params: idParamsSchema,
    body: partnerInputSchema,
    response: partnerRecordSchema,
  }),
};

export const partnerRefusals = {
  partnerExists: defineRefusal('partner_exists', 409, {
    en: 'A partner with this name is already added',
    ar: 'سبقت إضافة شركة بهذا الاسم',
  }),
  partnerInactive: defineRefusal('partner_inactive', 422, {
    en: 'This partner is switched off and takes no new remittances',
    ar: 'هذه الشركة موقوفة ولا تُقبل عبرها حوالات جديدة',
  }),
  secretRequired: defineRefusal('partner_secret_required', 422, {
    en: 'A connected partner needs a signing secret',
    ar: 'الربط الآلي يحتاج إلى مفتاح توقيع',
  }),
  invalidSignature: defineRefusal('invalid_signature', 401, {
    en: 'The signature is missing, wrong or more than five minutes old',
    ar: 'التوقيع مفقود أو غير صحيح أو مضى عليه أكثر من خمس دقائق',
  }),
  messageConflict: defineRefusal('message_conflict', 409, {
    en: 'This message id was already used with a different body',
    ar: 'معرّف هذه الرسالة مستخدم مع محتوى مختلف',
  }),
  referenceConflict: defineRefusal('reference_conflict', 409, {
    en: 'This reference is already used for a remittance with different details',
    ar: 'رقم المرجع هذا مستخدم لحوالة ببيانات مختلفة',
  }),
};
