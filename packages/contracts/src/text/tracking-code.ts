import { normalizeDigits } from './normalize';

export const TRACKING_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const TRACKING_CODE_LENGTH = 10;

/** Removes separators and folds case and digit script. Does not validate. */
export function normalizeTrackingCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s\p{P}ـ]/gu, '')
    .toUpperCase();
}

export function formatTrackingCode(code: string): string {
  return `${code.slice(0, 5)} ${code.slice(5)}`;
}
