const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function stripDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** Converts Arabic-Indic and Persian digits to ASCII and removes direction marks. */
export function normalizeDigits(text: string): string {
  // Both digit ranges start at a multiple of 16.
  return stripDirectionMarks(text).replace(EASTERN_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16)
  );
}

/** Removes direction marks, collapses whitespace runs to one space and trims. */
export function cleanText(text: string): string {
  return stripDirectionMarks(text).replace(/\s+/g, ' ').trim();
}
