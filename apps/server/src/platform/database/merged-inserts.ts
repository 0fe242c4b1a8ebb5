import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryConfig } from 'pg';

import { getViolatedConstraint } from './errors';
import { createPlaceholders } from './statements';

/** The error to throw for the violation of each named constraint. */
export type ConstraintErrors = Record<string, () => Error>;

export interface EncodedInsert {
  table: PgTable;
  /** The names of the columns that each row sets, in the table's order. */
  columnNamesByRow: string[][];
  values: unknown[];
  constraintErrors: ConstraintErrors;
}

const statementsByShape = new Map<string, QueryConfig>();

export function encodeInsert(
  table: PgTable,
  rows: readonly Record<string, unknown>[],
  constraintErrors: ConstraintErrors = {}
): EncodedInsert {
  const tableColumns = Object.entries(getTableColumns(table));
  const columnNamesByRow: string[][] = [];
  const values: unknown[] = [];
  for (const row of rows) {
    const columns = tableColumns.filter(([name]) => row[name] !== undefined);
    columnNamesByRow.push(columns.map(([name]) => name));
    for (const [name, column] of columns)
      values.push(row[name] === null ? null : column.mapToDriverValue(row[name]));
  }
  return { table, columnNamesByRow, values, constraintErrors };
}

function buildStatementText(db: NodePgDatabase, inserts: readonly EncodedInsert[]): string {
  const expressions = inserts.map(({ table, columnNamesByRow }, index) => {
    const rows = columnNamesByRow.map((names) => createPlaceholders(...names));
    return db.$with(`insert_${index}`).as(db.insert(table).values(rows));
  });
  return db
    .with(...expressions)
    .select()
    .from(sql`(select where false) no_rows`)
    .toSQL().sql;
}

/** Returns the prepared statement that makes all of `inserts`. Its parameters are their `values`. */
export function getMergedStatement(
  db: NodePgDatabase,
  inserts: readonly EncodedInsert[]
): QueryConfig {
  const shape = inserts
    .map(({ table, columnNamesByRow }) => `${getTableName(table)}(${columnNamesByRow.join(';')})`)
    .join();
  const statement = statementsByShape.get(shape) ?? {
    name: `inserts_${statementsByShape.size}`,
    text: buildStatementText(db, inserts),
  };
  statementsByShape.set(shape, statement);
  return statement;
}

export function translateInsertError(inserts: readonly EncodedInsert[], error: unknown): unknown {
  const constraint = getViolatedConstraint(error) ?? '';
  const createError = inserts.map((insert) => insert.constraintErrors[constraint]).find(Boolean);
  return createError?.() ?? error;
}
