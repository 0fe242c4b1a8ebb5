import { z } from 'zod';

import { defineEndpoint, defineRefusal } from '../http';
import { createDigitsSchema, createLocalizedInputSchema, createTextSchema } from '../text';
import { describeIssue } from '../validation';
import { SETTING_DEFINITIONS, SETTING_KEYS, type SettingKey } from './definitions';

const settingsSchema = z.record(z.enum(SETTING_KEYS), z.int());

const boundedFields = Object.fromEntries(
  Object.entries(SETTING_DEFINITIONS).map(([key, { min, max }]) => [key, z.int().min(min).max(max)])
) as Record<SettingKey, z.ZodInt>;

/** The settings that are terms of the service. The others are internal controls. */
const publicSettingsSchema = z.object({
  remittanceExpiryDays: z.int(),
  withdrawalExpiryHours: z.int(),
  maxOpenCashOrders: z.int(),
  refundWindowDays: z.int(),
  adPricePerThousand: z.int(),
} satisfies Partial<Record<SettingKey, z.ZodInt>>);
export type PublicSettings = z.infer<typeof publicSettingsSchema>;

export const contactsSchema = z.object({
  /** Not `phoneSchema`, which rejects toll-free and short numbers. */
  phone: createDigitsSchema(/^\+?\d{3,15}$/, {
    en: 'Enter a phone number of 3 to 15 digits',
    ar: 'أدخل رقم هاتف من 3 إلى 15 رقماً',
  }),
  /** Empty when the company has no address for customers. */
  email: createTextSchema({ min: 0, max: 100 }).refine(
    (email) => email === '' || z.regexes.email.test(email),
    describeIssue({ en: 'Check the email address', ar: 'تأكد من البريد الإلكتروني' })
  ),
  address: createLocalizedInputSchema({ max: 200 }),
  hours: createLocalizedInputSchema({ max: 100 }),
});
export type Contacts = z.infer<typeof contactsSchema>;

/** What a company needs before every service works, most urgent first. */
export const SETUP_STEPS = [
  'branches',
  'rates',
  'operators',
  'contacts',
  'biller',
  'bundles',
  'partners',
  'routes',
  'categories',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const settingsEndpoints = {
  getCompany: defineEndpoint({
    method: 'GET',
    path: '/company',
    summary: 'Get the contacts of the company and its public settings',
    access: 'public',
    response: z.object({ contacts: contactsSchema.nullable(), settings: publicSettingsSchema }),
  }),
  getSetup: defineEndpoint({
    method: 'GET',
    path: '/admin/setup',
    summary: 'Get the setup steps that the company has not completed',
    access: 'operator',
    response: z.object({ openSteps: z.array(z.enum(SETUP_STEPS)) }),
  }),
  updateContacts: defineEndpoint({
    method: 'PUT',
    path: '/admin/contacts',
    summary: 'Replace the contacts of the company',
    access: 'operator',
    body: contactsSchema,
    response: contactsSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/admin/settings',
    summary: 'Get every setting',
    access: 'operator',
    response: settingsSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/admin/settings',
    summary: 'Change settings',
    access: 'operator',
    body: z.strictObject(boundedFields).partial(),
    response: settingsSchema,
  }),
};

export const settingsRefusals = {
  reminderAfterExpiry: defineRefusal('reminder_after_expiry', 422, {
    en: 'The reminder about an unclaimed remittance must come before its refund',
    ar: 'يجب أن يسبق التذكير بالحوالة غير المستلمة موعد إرجاعها',
  }),
};
