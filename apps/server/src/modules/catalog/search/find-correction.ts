import { and, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { type Executor, prepareStatement } from '#platform';
import { products, productSearch, searchTerms, shops } from '#schema/catalog';

import { isOnSale, isShopOpen } from '../columns';
import { matchesPlaceholder } from './conditions';
import { buildSearchQueries, joinOperands, listOperands, listTerms, matchesTerms } from './terms';
import { listForms, listSingleEdits, splitWords, type Word } from './words';

/** How many matching titles and shop names are compared to choose between corrections. */
const SAMPLE_SIZE = 40;

interface QueryWord extends Word {
  /** The vocabulary terms that the word would match after one edit. */
  nearbyTerms: string[];
}

interface Correction {
  text: string;
  editCount: number;
}

const selectKnownTerms = prepareStatement((db) =>
  db
    .select()
    .from(searchTerms)
    .where(sql`${searchTerms.term} = any(${sql.placeholder('terms')})`)
);

const selectMatchingTitles = prepareStatement((db) => {
  // The aggregate is an optimization fence. Without it, LIMIT makes a sequential scan look cheapest.
  const matches = db
    .select({ productIds: sql`array_agg(${productSearch.productId})`.as('product_ids') })
    .from(productSearch)
    .where(matchesPlaceholder(productSearch.fullVector, 'anyForm'));
  return unionAll(
    db
      .select({ title: products.title })
      .from(sql`unnest(${matches}) as matches (product_id)`)
      .innerJoin(products, eq(products.id, sql`matches.product_id`))
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(isOnSale)
      .limit(SAMPLE_SIZE),
    db
      .select({ title: shops.name })
      .from(shops)
      .where(and(isShopOpen, matchesPlaceholder(shops.nameVector, 'anyForm')))
      .limit(SAMPLE_SIZE)
  );
});

async function addNearbyTerms(executor: Executor, word: Word): Promise<QueryWord> {
  const terms = [...new Set(listSingleEdits(word.folded).flatMap(listForms))];
  const rows = await selectKnownTerms(executor, { terms });
  return { ...word, nearbyTerms: rows.map((row) => row.term) };
}

/** Rewrites the query with the spellings of `title`. Returns undefined if a word has none there. */
function correctByTitle(queryWords: readonly QueryWord[], title: string): Correction | undefined {
  const titleWords = splitWords(title);
  const titleTerms = listTerms(titleWords);
  const spellings: string[] = [];
  let editCount = 0;

  for (const queryWord of queryWords) {
    const correctWord = matchesTerms(queryWord, titleTerms)
      ? queryWord
      : titleWords.find(({ folded }) =>
          listForms(folded).some((form) => queryWord.nearbyTerms.includes(form))
        );
    if (!correctWord) return undefined;
    if (correctWord !== queryWord) editCount += 1;
    spellings.push(correctWord.spelling);
  }
  return { text: spellings.join(' '), editCount };
}

/** Selects the correction with the fewest edits and, among those, the most occurrences. */
function selectBestCorrection(corrections: readonly Correction[]): Correction | undefined {
  const countOccurrences = ({ text }: Correction): number =>
    corrections.filter((other) => other.text === text).length;
  return corrections.toSorted(
    (first, second) =>
      first.editCount - second.editCount || countOccurrences(second) - countOccurrences(first)
  )[0];
}

/**
 * Returns a search text that matches a product or shop and differs from `words` by at most one edit
 * a word. Returns null when there is none, or when `words` already match something.
 */
export async function findCorrection(
  executor: Executor,
  words: readonly Word[]
): Promise<string | null> {
  const [directMatches, queryWords] = await Promise.all([
    selectMatchingTitles(executor, { ...buildSearchQueries(words) }),
    Promise.all(words.map((word) => addNearbyTerms(executor, word))),
  ]);
  if (directMatches.length > 0) return null;

  const anyForm = joinOperands(
    queryWords.map((word) => [...listOperands(word), ...word.nearbyTerms])
  );
  const rows = await selectMatchingTitles(executor, { anyForm });
  const corrections = rows.flatMap(({ title }) => correctByTitle(queryWords, title) ?? []);
  return selectBestCorrection(corrections)?.text ?? null;
}
