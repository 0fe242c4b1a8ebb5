import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '#platform';
import { productSearch, searchTerms, shops } from '#schema/catalog';

import type { ProductState } from '../product-changes';
import { buildSearchVector, listTerms } from './terms';
import { splitWords } from './words';

/** Inserts in sorted order, so that concurrent transactions cannot deadlock. */
async function addVocabulary(tx: Transaction, terms: readonly string[]): Promise<void> {
  await tx.execute(sql`
    insert into ${searchTerms} (term)
    select unnest(${sql.param([...new Set(terms)])}::text[]) order by 1
    on conflict do nothing`);
}

export async function indexProducts(
  tx: Transaction,
  states: readonly ProductState[]
): Promise<void> {
  const vocabulary: string[] = [];
  const documents = states.map(({ id, title, description, options }) => {
    const titleWords = splitWords(title);
    const otherWords = splitWords([description, ...options.map(({ name }) => name)].join(' '));
    vocabulary.push(...listTerms(titleWords));
    return {
      product_id: id,
      title_word_count: titleWords.length,
      title_vector: buildSearchVector(titleWords),
      full_vector: buildSearchVector([...titleWords, ...otherWords]),
    };
  });

  await tx.execute(sql`
    insert into ${productSearch}
    select * from json_populate_recordset(null::${productSearch}, ${JSON.stringify(documents)})
    on conflict (product_id) do update set
      title_word_count = excluded.title_word_count,
      title_vector = excluded.title_vector,
      full_vector = excluded.full_vector`);
  await addVocabulary(tx, vocabulary);
}

export async function indexShop(
  tx: Transaction,
  { id, name }: { id: string; name: string }
): Promise<void> {
  const words = splitWords(name);
  await tx
    .update(shops)
    .set({ nameVector: buildSearchVector(words) })
    .where(eq(shops.id, id));
  await addVocabulary(tx, listTerms(words));
}

/** Deletes the terms of `text` from the vocabulary, except those that a product or shop still has. */
export async function pruneVocabulary(tx: Transaction, text: string): Promise<void> {
  await tx.execute(sql`
    delete from ${searchTerms}
    where term = any(${sql.param(listTerms(splitWords(text)))})
      and not exists (select from ${productSearch} where full_vector @@ term::tsquery)
      and not exists (select from ${shops} where name_vector @@ term::tsquery)`);
}
