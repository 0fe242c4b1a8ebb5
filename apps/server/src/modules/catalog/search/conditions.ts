import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { buildSearchQueries, type SearchQueries, splitQueryWords } from './terms';

/** Matches a `tsvector` column against the placeholder `name` of a prepared statement. */
export function matchesPlaceholder(vector: SQLWrapper, name: keyof SearchQueries): SQL<boolean> {
  return sql`(${vector} @@ ${sql.placeholder(name)}::tsquery)`;
}

export function matchesSearchText(vector: SQLWrapper, searchText: string): SQL<boolean> {
  return sql`${vector} @@ ${buildSearchQueries(splitQueryWords(searchText)).anyForm}::tsquery`;
}
