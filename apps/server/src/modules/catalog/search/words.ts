import { foldText } from '@qamariya/contracts/text';

const IGNORED_CHARACTERS = /['’\p{Cf}]/gu;
/** Digits and letters are separate tokens, so "500جم" and "500 جم" are equal. */
const TOKEN = /\p{N}+|[\p{L}\p{M}]+/gu;
const ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;

/** Reduces a regular plural and its singular to one stem. The first matching rule applies. */
const STEM_RULES: readonly (readonly [RegExp, string])[] = [
  [/(?<=...)(?:ات|ون|ين|ه)$/, ''],
  [/(?<=..)ies?$/, 'y'],
  [/(?<=..)oes?$/, 'o'],
  [/(?<=ss|x|ch|sh)es$/, ''],
  [/(?<=..[^s])s$/, ''],
];

const ARABIC_LETTERS = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_WORD = /^\p{L}{3,20}$/u;

export interface Word {
  /** The word as it was written. */
  spelling: string;
  folded: string;
}

/** Splits text into words. `folded` holds only letters and digits, so it needs no escaping. */
export function splitWords(text: string): Word[] {
  const spellings = text.normalize('NFKC').replace(IGNORED_CHARACTERS, '').match(TOKEN) ?? [];
  return spellings
    .map((spelling) => ({ spelling, folded: foldText(spelling).replace(/[^\p{L}\p{N}]/gu, '') }))
    .filter(({ folded }) => folded !== '');
}

/** Lists a folded word with and without its article. */
export function listExactForms(folded: string): string[] {
  return [...new Set([folded, folded.replace(ARTICLE, '')])];
}

function stemWord(folded: string): string {
  const rule = STEM_RULES.find(([suffix]) => suffix.test(folded));
  return rule ? folded.replace(...rule) : folded;
}

/** Lists the exact forms of a folded word and their stems. */
export function listForms(folded: string): string[] {
  const exactForms = listExactForms(folded);
  return [...new Set([...exactForms, ...exactForms.map(stemWord)])];
}

/** Lists the strings that are one insertion, deletion, substitution or transposition away. */
export function listSingleEdits(folded: string): string[] {
  if (!CORRECTABLE_WORD.test(folded)) return [];
  const alphabet = /[a-z]/.test(folded) ? LATIN_LETTERS : ARABIC_LETTERS;
  const letters = [...folded];
  const edits = new Set<string>();

  for (let index = 0; index <= letters.length; index += 1) {
    const head = letters.slice(0, index).join('');
    const [current = '', next = '', ...rest] = letters.slice(index);
    const tail = rest.join('');
    edits.add(head + next + tail).add(head + next + current + tail);
    for (const letter of alphabet) {
      edits.add(head + letter + next + tail).add(head + letter + current + next + tail);
    }
  }
  edits.delete(folded);
  return [...edits];
}
