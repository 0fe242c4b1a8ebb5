import { createDigitsSchema } from '@qamariya/contracts/text';

/** The form-field schema that turns a typed number of days into a number. */
export const typedDaysSchema = createDigitsSchema(/^\d+$/, {
  en: 'Enter the number of days',
  ar: 'اكتب عدد الأيام بالأرقام',
}).transform(Number);
