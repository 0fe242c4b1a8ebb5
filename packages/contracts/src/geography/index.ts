import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';

import { createPageSchema, defineEndpoint } from '../http';
import { describeIssue } from '../validation';

export {
  type Governorate,
  GOVERNORATE_NAMES,
  GOVERNORATES,
  governorateSchema,
} from './governorates';

/** An ISO 3166-1 alpha-2 code. */
export const countryCodeSchema = z
  .string()
  .toUpperCase()
  .refine(
    (code): boolean => isSupportedCountry(code),
    describeIssue({ en: 'Choose a country', ar: 'اختر الدولة' })
  );

const countrySchema = z.object({ code: z.string(), name: z.string(), callingCode: z.string() });
export type Country = z.infer<typeof countrySchema>;

export const geographyEndpoints = {
  listCountries: defineEndpoint({
    method: 'GET',
    path: '/countries',
    summary: 'List countries, named in the language of Accept-Language',
    access: 'public',
    response: createPageSchema(countrySchema),
  }),
};
