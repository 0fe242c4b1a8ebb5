import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { productSearch } from '#schema/catalog';

import { buildSearchQueries, type SearchQueries, splitQueryWords } from './terms';

/** Matches a `tsvector` column against the placeholder `name` of a prepared statement. */
export function matchesPlaceholder(vector: SQLWrapper, name: keyof SearchQueries): SQL<boolean> {
  return sql`(${vector} @@ ${sql.placeholder(name)}::tsquery)`;
}

export function matchesSearchText(vector: SQLWrapper, searchText: string): SQL<boolean> {
  return sql`${vector} @@ ${buildSearchQueries(splitQueryWords(searchText)).anyForm}::tsquery`;
}

/** Matches a column of product ids against the products that `searchText` finds. */
export function buildProductSearch(productId: SQLWrapper, searchText: string): SQL {
  // With `in (subquery)`, PostgreSQL may read every search document in id order.
  return sql`${productId} = any(array(select ${productSearch.productId} from ${productSearch}
    where ${matchesSearchText(productSearch.fullVector, searchText)}))`;
}
