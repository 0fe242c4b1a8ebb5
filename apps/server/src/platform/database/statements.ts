import { commonRefusals } from '@qamariya/contracts/http';
import { type Placeholder, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { Executor } from './transaction';

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

let statementCount = 0;

/** Declares a query that Drizzle builds, and PostgreSQL parses, once per connection. */
export function prepareStatement<Result>(
  buildQuery: (db: NodePgDatabase) => { prepare(name: string): PreparedQuery<Result> }
): (executor: Executor, values?: PlaceholderValues) => Promise<Result> {
  statementCount += 1;
  const name = `statement_${statementCount}`;
  const queriesByExecutor = new WeakMap<Executor, PreparedQuery<Result>>();

  return (executor, values = {}) => {
    let query = queriesByExecutor.get(executor);
    if (!query) {
      query = buildQuery(executor).prepare(name);
      queriesByExecutor.set(executor, query);
    }
    return query.execute(values);
  };
}

/** Maps each name to the placeholder of that name, for the `values` of a prepared insert. */
export function createPlaceholders<const Name extends string>(
  ...names: Name[]
): Record<Name, Placeholder> {
  return Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as Record<
    Name,
    Placeholder<Name>
  >;
}

/** Returns the first row. Throws the `not_found` refusal when there is none. */
export function requireRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw commonRefusals.notFound();
  return row;
}
