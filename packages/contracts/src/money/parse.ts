import { z } from 'zod';

import type { LocalizedText } from '../language';
import { normalizeDigits } from '../text';
import { rejectValue } from '../validation';
import { type Currency, CURRENCY_DECIMALS, MAX_AMOUNT } from './currency';

const PARSE_ERRORS = {
  empty: { en: 'Enter an amount', ar: 'أدخل المبلغ' },
  notNumeric: { en: 'Enter the amount in digits only', ar: 'اكتب المبلغ بالأرقام فقط' },
  ambiguousComma: {
    en: 'A comma separates thousands only. Use a point for fractions',
    ar: 'الفاصلة للآلاف فقط. استخدم النقطة للكسور',
  },
  ambiguousPoint: {
    en: 'The point could mean thousands or a fraction. Write thousands without it',
    ar: 'النقطة قد تعني آلافاً أو كسراً. اكتب الآلاف دون نقطة',
  },
  wholeOnly: { en: 'Enter a whole amount, with no fraction', ar: 'اكتب مبلغاً صحيحاً دون كسور' },
  tooPrecise: {
    en: 'There are too many digits after the point',
    ar: 'الخانات بعد النقطة أكثر من المسموح',
  },
  tooLarge: { en: 'This amount is too large', ar: 'هذا المبلغ أكبر من المسموح' },
  zero: { en: 'Enter an amount above zero', ar: 'أدخل مبلغاً أكبر من صفر' },
} satisfies Record<string, LocalizedText>;

type ParsedNumber = { value: number; error?: never } | { value?: never; error: LocalizedText };

function hasValidGrouping([first = '', ...rest]: string[]): boolean {
  return (
    rest.length === 0 || (/^[1-9]\d{0,2}$/.test(first) && rest.every((group) => group.length === 3))
  );
}

/** Parses a typed non-negative number into an integer scaled by 10^`decimals`. */
export function parseDecimal(text: string, decimals: number): ParsedNumber {
  const normalized = normalizeDigits(text)
    .trim()
    .replace(/٫/g, '.')
    .replace(/[٬،\s]/g, ',');
  if (normalized === '') return { error: PARSE_ERRORS.empty };
  const [integerPart = '', fraction = '', ...extraParts] = normalized.split('.');
  if (!/\d/.test(normalized) || /[^\d,.]/.test(normalized))
    return { error: PARSE_ERRORS.notNumeric };

  const groups = integerPart.split(',');
  if (!hasValidGrouping(groups) || fraction.includes(','))
    return { error: PARSE_ERRORS.ambiguousComma };
  if (extraParts.length > 0 || (fraction.length === 3 && decimals < 3)) {
    return { error: PARSE_ERRORS.ambiguousPoint };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { error: decimals === 0 ? PARSE_ERRORS.wholeOnly : PARSE_ERRORS.tooPrecise };
  }

  const value = Number(groups.join('') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return value > MAX_AMOUNT ? { error: PARSE_ERRORS.tooLarge } : { value };
}

/** Parses a typed positive amount into minor units. */
export function parseAmount(text: string, currency: Currency): ParsedNumber {
  const parsed = parseDecimal(text, CURRENCY_DECIMALS[currency]);
  return parsed.value === 0 ? { error: PARSE_ERRORS.zero } : parsed;
}

/** The form-field schema that turns a typed amount into minor units. */
export function createTypedAmountSchema(
  currency: Currency,
  { allowZero = false }: { allowZero?: boolean } = {}
): z.ZodType<number, string> {
  return z.string().transform((text, payload) => {
    const { value, error } = allowZero
      ? parseDecimal(text, CURRENCY_DECIMALS[currency])
      : parseAmount(text, currency);
    return error ? rejectValue(payload, error) : value;
  });
}
