import { isolateText, type LocalizedText, localizeText } from '@qamariya/contracts/language';

/** Appends an operator's `reason`, which may be in either script, to `text`. */
export function appendReason(text: LocalizedText, reason: string | null): LocalizedText {
  if (reason === null) return text;
  return localizeText((language) => `${text[language]}: ${isolateText(reason, language)}`);
}
