import { z } from 'zod';

import { normalizeDigits } from '../text';
import { describeIssue } from '../validation';

const COUNTRY_PREFIX = /^(\+|00)?9670?/;

interface NumberedProvider {
  patterns: readonly string[];
}

function stripSeparators(text: string): string {
  return normalizeDigits(text).replace(/[\s()./-]/g, '');
}

export const accountNoSchema = z
  .string()
  .overwrite(stripSeparators)
  .min(1)
  .max(24)
  .refine(
    (text) => /^\+?\d+$/.test(text),
    describeIssue({ en: 'Enter the number in digits only', ar: 'اكتب الرقم بالأرقام فقط' })
  );

const patternSchema = z.string().overwrite((text) => normalizeDigits(text).trim().toLowerCase());

/** A pattern is fixed leading digits, then one `x` for each free digit, such as `77xxxxxxx`. */
export const patternsSchema = z
  .array(patternSchema)
  .min(1)
  .max(20)
  .refine(
    (patterns) => patterns.every((pattern) => /^\d{0,6}x{1,14}$/.test(pattern)),
    describeIssue({
      en: 'Write the first digits, then an x for each remaining digit',
      ar: 'اكتب الأرقام الأولى ثم حرف x مكان كل رقم متبقٍ',
    })
  );

/**
 * Lists the national numbers that `text` may stand for. A trunk zero is restored only after a
 * country code: otherwise an incomplete mobile number would match a fixed line.
 */
function listCandidates(text: string): string[] {
  const digits = stripSeparators(text);
  if (!COUNTRY_PREFIX.test(digits)) return [digits, digits.replace(/^0/, '')];
  const nationalNumber = digits.replace(COUNTRY_PREFIX, '');
  return [digits, nationalNumber, `0${nationalNumber}`];
}

function isPatternPrefix(candidate: string, pattern: string): boolean {
  return (
    /^\d*$/.test(candidate) &&
    [...candidate].every((digit, index) => pattern[index] === digit || pattern[index] === 'x')
  );
}

/** Returns a typed number in the form that the provider expects, or `undefined` if it has none. */
export function matchAccountNo({ patterns }: NumberedProvider, text: string): string | undefined {
  return listCandidates(text).find((candidate) =>
    patterns.some(
      (pattern) => pattern.length === candidate.length && isPatternPrefix(candidate, pattern)
    )
  );
}

/** Lists the providers to which a complete or partly typed number can belong. */
export function suggestProviders<P extends NumberedProvider>(
  providers: readonly P[],
  text: string
): P[] {
  const candidates = listCandidates(text);
  return providers.filter(({ patterns }) =>
    patterns.some((pattern) => candidates.some((candidate) => isPatternPrefix(candidate, pattern)))
  );
}
