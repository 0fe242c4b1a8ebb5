import { commonRefusals, type Page } from '@qamariya/contracts/http';
import type { z } from 'zod';

/** Builds a page from a query that selected `limit + 1` rows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => string
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? getCursor(lastItem) : null };
}

/** Wraps a short, complete list in the page format. */
export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Encodes a compound sort key as an opaque cursor. */
export function encodeCursor(sortKey: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string,
  schema: Schema
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonRefusals.malformedRequest();
  }
}
