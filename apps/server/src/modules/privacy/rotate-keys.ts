import { sql } from 'drizzle-orm';

import { reencryptFiles } from '#modules/media';
import { type Context, runTransaction, type Transaction } from '#platform';

type EncryptedColumn = Record<'tableName' | 'columnName', string>;

const BATCH_SIZE = 1000;

/** Every `bytea` column holds ciphertext (see `bytesColumn`), so no module can be left out. */
async function listEncryptedColumns({ db }: Context): Promise<EncryptedColumn[]> {
  const { rows } = await db.execute<EncryptedColumn>(sql`
    select table_name as "tableName", column_name as "columnName" from information_schema.columns
    where table_schema = current_schema() and data_type = 'bytea'`);
  return rows;
}

/** Re-encrypts up to `BATCH_SIZE` values and returns their count. A locked row keeps its `ctid`. */
async function reencryptBatch(
  tx: Transaction,
  { tableName, columnName }: EncryptedColumn
): Promise<number> {
  const { keyring } = tx.context;
  const table = sql.identifier(tableName);
  const column = sql.identifier(columnName);
  const { rows } = await tx.execute<{ ctid: string; ciphertext: Buffer }>(sql`
    select ctid, ${column} as ciphertext from ${table}
    where position(${keyring.currentKeyId} in ${column}) <> 1
    limit ${BATCH_SIZE} for no key update`);

  for (const { ctid, ciphertext } of rows) {
    const newCiphertext = keyring.encrypt(keyring.decrypt(ciphertext));
    tx.defer(
      tx.execute(sql`update ${table} set ${column} = ${newCiphertext} where ctid = ${ctid}`)
    );
  }
  return rows.length;
}

/** Re-encrypts everything that is stored under an older key. It is safe to interrupt and repeat. */
export async function reencryptStoredData(
  context: Context
): Promise<{ valueCount: number; fileCount: number }> {
  let valueCount = 0;
  for (const column of await listEncryptedColumns(context)) {
    let batchCount: number;
    do {
      batchCount = await runTransaction(context, (tx) => reencryptBatch(tx, column));
      valueCount += batchCount;
    } while (batchCount > 0);
  }
  return { valueCount, fileCount: await reencryptFiles(context) };
}
