import { normalizeDigits } from './normalize';

/** A token, a digest or an id. */
const LONG_WORD = /[\w-]{32,}/g;
/** Four or more digits, possibly grouped: a PIN, a code, a phone or a document number. */
const LONG_NUMBER = /\d[\d -]{2,}\d/g;

/** Removes whatever may be a secret from an error message before it is logged or reported. */
export function redactSecrets(message: string): string {
  return normalizeDigits(message)
    .replace(LONG_WORD, '[redacted]')
    .replace(LONG_NUMBER, '[redacted]');
}
