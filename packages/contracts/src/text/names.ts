import { describeIssue } from '../validation';
import { cleanText, normalizeDigits } from './normalize';
import { createTextSchema } from './schemas';

const LETTER_FOLDS: readonly (readonly [RegExp, string])[] = [
  [/ٱ/g, 'ا'],
  [/[ىیےې]/g, 'ي'],
  [/[ةہھەۃ]/g, 'ه'],
  [/[کڪ]/g, 'ك'],
  [/ں/g, 'ن'],
];
const LINEAGE_WORDS = new Set(['بن', 'ابن', 'بنت']);

/** Folds spelling variants: hamza forms, letter variants, diacritics, tatweel, digits and case. */
export function foldText(text: string): string {
  // NFKD expands presentation forms and splits a seated hamza into its letter and a mark.
  const bareText = normalizeDigits(text)
    .normalize('NFKD')
    .replace(/[\p{M}ـء]/gu, '')
    .toLowerCase();
  return LETTER_FOLDS.reduce((folded, [from, to]) => folded.replace(from, to), bareText);
}

function splitName(name: string): string[] {
  return foldText(name)
    .split(/\s+/)
    .map((word) => word.replace(/[^\p{L}\p{N}]/gu, ''))
    .filter((word) => word !== '' && !LINEAGE_WORDS.has(word));
}

/** Returns the comparison key of a personal name. */
export function foldName(name: string): string {
  return splitName(name).join('');
}

export function isSameName(first: string, second: string): boolean {
  const foldedFirst = foldName(first);
  return foldedFirst !== '' && foldedFirst === foldName(second);
}

const NAME_PREFIXES = new Set([
  'عبد',
  'امه',
  'ابو',
  'با',
  'ال',
  'abd',
  'abdel',
  'abdul',
  'abu',
  'al',
]);
const NAME_SUFFIXES = new Set(['الله', 'الدين']);

/** Splits a name into parts, keeping a compound such as عبد الله or نور الدين as one part. */
function splitNameParts(name: string): string[] {
  const parts: string[] = [];
  for (const word of splitName(name)) {
    const previous = parts.at(-1);
    const continuesPrevious =
      previous !== undefined && (NAME_PREFIXES.has(previous) || NAME_SUFFIXES.has(word));
    parts.push(continuesPrevious ? `${parts.pop()}${word}` : word);
  }
  return parts;
}

/** Tests whether `typedName` is the first part of `fullName` and at least one more, in order. */
export function isShortenedName(typedName: string, fullName: string): boolean {
  const [typedFirst, ...typedRest] = splitNameParts(typedName);
  const [fullFirst, ...fullRest] = splitNameParts(fullName);
  if (typedFirst !== fullFirst || typedRest.length === 0) return false;

  let matchCount = 0;
  for (const part of fullRest) {
    if (part === typedRest[matchCount]) matchCount += 1;
  }
  return matchCount === typedRest.length;
}

/** Returns the first part of a name as it was written, such as فاطمة or عبد الله. */
export function getFirstName(name: string): string {
  const [first = '', second = ''] = cleanText(name).split(' ');
  const isCompound = NAME_PREFIXES.has(foldText(first)) || NAME_SUFFIXES.has(foldText(second));
  return isCompound ? `${first} ${second}` : first;
}

function maskWord(word: string, maxVisibleCount: number): string {
  const letters = [...word.replace(/^ال(?=.)/, '')];
  return `${letters.slice(0, Math.min(maxVisibleCount, letters.length - 1)).join('')}***`;
}

/** Masks a name as "Sal*** A***", always hiding at least one letter of each word shown. */
export function maskName(name: string): string {
  const [first = '', ...rest] = cleanText(name.normalize('NFKC').replace(/[\p{M}ـ]/gu, '')).split(
    ' '
  );
  const last = rest.at(-1);
  return last === undefined ? maskWord(first, 3) : `${maskWord(first, 3)} ${maskWord(last, 1)}`;
}

export const nameSchema = createTextSchema({ max: 100 }).refine(
  (name) => splitName(name).length >= 2 && /\p{L}/u.test(name),
  describeIssue({
    en: 'Enter the full name, as written on the ID',
    ar: 'اكتب الاسم الكامل كما في الهوية',
  })
);
