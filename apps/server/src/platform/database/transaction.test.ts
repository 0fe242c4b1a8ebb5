import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '#test';

import { runTransaction } from './transaction';

const server = setUpTestServer();

const parents = pgTable('parents', { id: integer(), label: text(), detail: jsonb() });
const children = pgTable('children', { parentId: integer() });

beforeAll(() =>
  server.context.db.execute(`
    create table parents (id integer primary key, label text default 'unnamed', detail jsonb);
    create table children (parent_id integer references parents)`)
);

beforeEach(() => server.context.db.execute('delete from children; delete from parents'));

function insertParents(rows, constraintErrors) {
  return runTransaction(server.context, (tx) => tx.deferInsert(parents, rows, constraintErrors));
}

function listParents() {
  return server.context.db.select().from(parents).orderBy(parents.id);
}

describe('deferInsert', () => {
  it('matches values to columns by name, and leaves omitted columns to their defaults', async () => {
    await insertParents([
      { detail: ['a'], id: 1 },
      { label: 'second', id: 2, unknownField: true },
    ]);
    expect(await listParents()).toEqual([
      { id: 1, label: 'unnamed', detail: ['a'] },
      { id: 2, label: 'second', detail: null },
    ]);
  });

  it('stores null in a JSON column as SQL NULL', async () => {
    await insertParents([{ id: 1, detail: null }]);
    const { rowCount } = await server.context.db.execute(
      'select from parents where detail is null'
    );
    expect(rowCount).toBe(1);
  });

  it('is visible to the next query of the transaction', async () => {
    const rows = await runTransaction(server.context, (tx) => {
      tx.deferInsert(parents, [{ id: 1 }]);
      tx.deferInsert(children, [{ parentId: 1 }]);
      return tx.select().from(children);
    });
    expect(rows).toEqual([{ parentId: 1 }]);
  });

  it('throws the error given for a violated constraint', async () => {
    const insertion = insertParents([{ id: 1 }, { id: 1 }], {
      parents_pkey: () => new Error('Duplicate id'),
    });
    await expect(insertion).rejects.toThrow('Duplicate id');
  });

  it('is not sent by a query that follows the rollback', async () => {
    let failedTransaction;
    const failure = runTransaction(server.context, (tx) => {
      failedTransaction = tx;
      tx.deferInsert(parents, [{ id: 1 }]);
      throw new Error('Refused');
    });
    await expect(failure).rejects.toThrow('Refused');

    expect(await failedTransaction.select().from(parents)).toEqual([]);
  });
});
