import { listExactForms, listForms, splitWords, type Word } from './words';

const MAX_QUERY_WORDS = 10;
/** PostgreSQL rejects a lexeme of more than 2,046 bytes. No search text is longer than this. */
const MAX_TERM_LENGTH = 200;
const CONJUNCTION = /^و(?=..)/;

/** Lists the terms by which `words` are found. "عسل وبن" is also found by "بن". */
export function listTerms(words: readonly Word[]): string[] {
  const terms = words.flatMap(({ folded }, index) => [
    ...listForms(folded),
    ...(index > 0 && CONJUNCTION.test(folded) ? listForms(folded.slice(1)) : []),
  ]);
  return [...new Set(terms)].filter((term) => term.length <= MAX_TERM_LENGTH);
}

/** Builds a `tsvector` literal. Exact forms get weight A. */
export function buildSearchVector(words: readonly Word[]): string {
  const exactForms = new Set(words.flatMap(({ folded }) => listExactForms(folded)));
  return listTerms(words)
    .map((term) => (exactForms.has(term) ? `${term}:1A` : `${term}:1`))
    .join(' ');
}

/** Returns the words of a search text that take part in matching. */
export function splitQueryWords(searchText: string): Word[] {
  return splitWords(searchText)
    .filter(({ folded }) => folded.length <= MAX_TERM_LENGTH)
    .slice(0, MAX_QUERY_WORDS);
}

/** Lists the `tsquery` operands that match a word: its stems, and its exact forms as prefixes. */
export function listOperands({ folded }: Word): string[] {
  const exactForms = listExactForms(folded);
  return listForms(folded).map((form) => (exactForms.includes(form) ? `${form}:*` : form));
}

/** The in-memory equivalent of matching `listOperands(word)` against `terms`. */
export function matchesTerms({ folded }: Word, terms: readonly string[]): boolean {
  const prefixes = listExactForms(folded);
  const forms = listForms(folded);
  return terms.some(
    (term) => forms.includes(term) || prefixes.some((prefix) => term.startsWith(prefix))
  );
}

/** Builds a `tsquery` literal that requires one operand of every group. */
export function joinOperands(operandGroups: readonly string[][]): string {
  return operandGroups.map((operands) => `(${operands.join(' | ')})`).join(' & ');
}

export interface SearchQueries {
  /** Matches every word by prefix or stem. */
  anyForm: string;
  /** Matches every word in full, with or without its article. */
  exactForm: string;
}

export function buildSearchQueries(words: readonly Word[]): SearchQueries {
  return {
    anyForm: joinOperands(words.map(listOperands)),
    exactForm: joinOperands(
      words.map(({ folded }) => listExactForms(folded).map((form) => `${form}:A`))
    ),
  };
}
