export { escapeHtml } from './html';
export {
  foldName,
  foldText,
  getFirstName,
  isSameName,
  isShortenedName,
  maskName,
  nameSchema,
} from './names';
export { cleanText, normalizeDigits, stripDirectionMarks } from './normalize';
export { formatPhone, getPhoneCountry, parsePhone, phoneSchema } from './phone';
export { redactSecrets } from './redact';
export { formatReference } from './reference';
export { createDigitsSchema, createLocalizedInputSchema, createTextSchema } from './schemas';
export {
  formatTrackingCode,
  normalizeTrackingCode,
  TRACKING_CODE_ALPHABET,
  TRACKING_CODE_LENGTH,
} from './tracking-code';
