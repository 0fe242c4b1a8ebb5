import { z } from 'zod';

export const LANGUAGES = ['ar', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

export const localizedTextSchema = z.object({ ar: z.string(), en: z.string() });
export type LocalizedText = Record<Language, string>;

export const EMPTY_TEXT: LocalizedText = { ar: '', en: '' };
export const BRAND_NAME: LocalizedText = { ar: 'قمرية', en: 'Qamariya' };

/** Builds a `LocalizedText` by calling `render` once per language. */
export function localizeText(render: (language: Language) => string): LocalizedText {
  return { ar: render('ar'), en: render('en') };
}

/** Wraps `text` in a Unicode isolate so that it keeps left-to-right order inside Arabic text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Isolates user text whose script differs from `language`, so that it cannot reorder a sentence. */
export function isolateText(text: string, language: Language): string {
  const otherScript = language === 'ar' ? /[a-z]/i : /[\u0621-\u064a]/;
  return otherScript.test(text) ? `\u2068${text}\u2069` : text;
}
