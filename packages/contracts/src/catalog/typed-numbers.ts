import { z } from 'zod';

import { createTypedAmountSchema, parseDecimal } from '../money';
import { rejectValue } from '../validation';
import { priceSchema, stockSchema } from './products';

// These read the text of a form field or a sheet cell.

export const typedPriceSchema = createTypedAmountSchema('YER').pipe(priceSchema);

/** Empty text and zero both mean "none". */
export const typedOptionalPriceSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(createTypedAmountSchema('YER', { allowZero: true }))
  .transform((price) => price || null)
  .pipe(priceSchema.nullable());

export const typedCountSchema = z.string().transform(
  (text, payload) =>
    parseDecimal(text, 0).value ??
    rejectValue(payload, {
      en: 'Enter a whole number, 0 or more',
      ar: 'اكتب عدداً صحيحاً، 0 أو أكثر',
    })
);

export const typedStockSchema = typedCountSchema.pipe(stockSchema);
