import { sql } from 'drizzle-orm';

async function selectRows({ context }, query) {
  return (await context.db.execute(query)).rows;
}

/** Lists the tables that have a foreign key to `users`, or a column named like a reference to one. */
export async function listUserTables(server) {
  const rows = await selectRows(
    server,
    sql`select conrelid::regclass::text as "tableName" from pg_constraint where confrelid = 'users'::regclass
      union
      select table_name from information_schema.columns
      where table_schema = 'public' and column_name ~ '(user_id|_phone)$'`
  );
  return rows.map((row) => row.tableName);
}

/** Returns every row of every table as JSON text, the job queue included, with ciphertext decrypted. */
export async function dumpDatabase(server) {
  const tables = await selectRows(
    server,
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`
  );
  const decryptValue = (value) =>
    Buffer.isBuffer(value) ? server.context.keyring.decrypt(value).toString() : value;

  const dump = [];
  for (const { schemaname, tablename } of tables) {
    const rows = await selectRows(
      server,
      sql`table ${sql.identifier(schemaname)}.${sql.identifier(tablename)}`
    );
    for (const row of rows)
      dump.push({
        tableName: tablename,
        text: JSON.stringify(Object.values(row).map(decryptValue)),
      });
  }
  return dump;
}

export function findRows(dump, searchText) {
  return dump.filter(({ text }) => text.toLowerCase().includes(searchText.toLowerCase()));
}
