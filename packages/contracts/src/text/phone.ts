import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { isolateLtr } from '../language';
import { rejectValue } from '../validation';
import { normalizeDigits } from './normalize';

/** Returns the E.164 form of a typed phone number, or `undefined` when it is not valid. */
export function parsePhone(text: string, defaultCountry = 'YE'): string | undefined {
  const phone = parsePhoneNumberFromString(normalizeDigits(text).trim(), {
    defaultCountry: defaultCountry as CountryCode,
    extract: false,
  });
  return phone?.isValid() ? phone.number : undefined;
}

/** Returns the ISO 3166-1 country of an E.164 number. */
export function getPhoneCountry(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

/** Formats an E.164 number for display. */
export function formatPhone(phone: string): string {
  return isolateLtr(parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}

export const phoneSchema = z
  .string()
  .max(40)
  .transform(
    (text, payload) =>
      parsePhone(text) ??
      rejectValue(payload, {
        en: 'Check the phone number and its country code',
        ar: 'تأكد من رقم الهاتف ومفتاح الدولة',
      })
  );
