import { z } from 'zod';

import type { Language, LocalizedText } from '../language';

const REQUIRED: LocalizedText = { en: 'This field is required', ar: 'هذا الحقل مطلوب' };
const INVALID: LocalizedText = { en: 'This value is not valid', ar: 'هذه القيمة غير صحيحة' };

/** Returns `refine` options that attach a user-facing message in both languages. */
export function describeIssue(text: LocalizedText): { params: { text: LocalizedText } } {
  return { params: { text } };
}

/** Fails the enclosing `transform` with a user-facing message in both languages. */
export function rejectValue(payload: z.core.ParsePayload, text: LocalizedText): never {
  payload.issues.push({ code: 'custom', input: payload.value, ...describeIssue(text) });
  return z.NEVER;
}

function describeMinimum(origin: string, minimum: number | bigint): LocalizedText {
  if (origin === 'number') {
    return { en: `Enter ${minimum} or more`, ar: `أدخل ${minimum} أو أكثر` };
  }
  if (minimum === 1) return REQUIRED;
  return origin === 'string'
    ? { en: `Use at least ${minimum} characters`, ar: `الحد الأدنى لعدد الأحرف ${minimum}` }
    : { en: `Choose at least ${minimum}`, ar: `اختر ${minimum} على الأقل` };
}

function describeMaximum(origin: string, maximum: number | bigint): LocalizedText {
  return origin === 'string'
    ? { en: `Use at most ${maximum} characters`, ar: `الحد الأقصى لعدد الأحرف ${maximum}` }
    : { en: `The maximum is ${maximum}`, ar: `الحد الأقصى ${maximum}` };
}

function getIssueText(issue: z.core.$ZodRawIssue): LocalizedText {
  if (issue.code === 'custom') return (issue.params?.text as LocalizedText | undefined) ?? INVALID;
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  if (issue.code === 'too_small') return describeMinimum(issue.origin, issue.minimum);
  if (issue.code === 'too_big') return describeMaximum(issue.origin, issue.maximum);
  return INVALID;
}

/** Creates the zod error map that forms and the server share. */
export function createErrorMap(language: Language): z.core.$ZodErrorMap {
  return (issue) => getIssueText(issue)[language];
}
