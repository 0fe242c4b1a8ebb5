import { EMPTY_TEXT } from '@qamariya/contracts/language';
import { formatDecimal, parseDecimal } from '@qamariya/contracts/money';
import {
  PARTNER_SECRET_PREFIX,
  partnerInputSchema,
  type PartnerRecord,
} from '@qamariya/contracts/partners';
import { rejectValue } from '@qamariya/contracts/validation';
import { getRandomValues } from 'expo-crypto';
import { z } from 'zod';

const PERCENT_DECIMALS = 2;
const SECRET_BYTE_COUNT = 32;
const { feeBasisPoints, secret } = partnerInputSchema.shape;

/** The fee is typed as a percentage, and an empty secret keeps the stored one. */
export const partnerFormSchema = partnerInputSchema.extend({
  feeBasisPoints: z
    .string()
    .transform((text, payload) => {
      const { value, error } = parseDecimal(text.replace(/[%٪]/, ''), PERCENT_DECIMALS);
      return error ? rejectValue(payload, error) : value;
    })
    .pipe(feeBasisPoints),
  secret: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(secret),
});
export type PartnerFormValues = z.input<typeof partnerFormSchema>;
export type PartnerFormOutput = z.output<typeof partnerFormSchema>;

export function createFormValues(partner: PartnerRecord | undefined): PartnerFormValues {
  if (!partner)
    return {
      name: EMPTY_TEXT,
      countries: [],
      feeBasisPoints: '',
      active: true,
      apiUrl: null,
      secret: '',
    };
  return {
    ...partner,
    feeBasisPoints: formatDecimal(partner.feeBasisPoints, PERCENT_DECIMALS),
    secret: '',
  };
}

export function generateSecret(): string {
  const bytes = getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
  return PARTNER_SECRET_PREFIX + btoa(String.fromCharCode(...bytes));
}
