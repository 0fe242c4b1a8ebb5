import { z } from 'zod';

import type { LocalizedText } from '../language';
import { describeIssue } from '../validation';
import { cleanText, normalizeDigits, stripDirectionMarks } from './normalize';

/** Control characters other than whitespace, and lone surrogates. PostgreSQL rejects some. */
const UNSTORABLE_CHARACTER = /(?!\s)[\p{Cc}\p{Cs}]/u;

interface TextLimits {
  min?: number;
  max: number;
  multiline?: boolean;
}

/** The schema for every free-text input. `min` defaults to 1. */
export function createTextSchema({ min = 1, max, multiline = false }: TextLimits): z.ZodString {
  return z
    .string()
    .overwrite((text) => (multiline ? stripDirectionMarks(text).trim() : cleanText(text)))
    .min(min)
    .max(max)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      describeIssue({
        en: 'This text has a character that cannot be saved',
        ar: 'يحتوي النص على رمز لا يمكن حفظه',
      })
    );
}

/** The schema for a text that an operator enters in both languages. */
export function createLocalizedInputSchema(
  limits: TextLimits
): z.ZodObject<{ ar: z.ZodString; en: z.ZodString }> {
  return z.object({ ar: createTextSchema(limits), en: createTextSchema(limits) });
}

/** The schema for a digit string: any digit script, with spaces and hyphens ignored. */
export function createDigitsSchema(pattern: RegExp, message: LocalizedText): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(/[\s-]/g, ''))
    .refine((digits) => pattern.test(digits), describeIssue(message));
}
