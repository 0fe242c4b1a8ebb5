import DataLoader from 'dataloader';

import type { Context } from '../context';

/**
 * Declares a read by key whose concurrent calls share one query. Nothing is cached: each call
 * gets rows that were read after it was made. It uses the pool, so call it outside transactions.
 */
export function defineBatchLoader<Row>(
  selectRows: (context: Context, keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string
): (context: Context, key: string) => Promise<Row[]> {
  const loadersByContext = new WeakMap<Context, DataLoader<string, Row[]>>();

  function createLoader(context: Context): DataLoader<string, Row[]> {
    const loader = new DataLoader(
      async (keys: readonly string[]) => {
        const rows = await selectRows(context, keys);
        return keys.map((key) => rows.filter((row) => getKey(row) === key));
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate }
    );
    loadersByContext.set(context, loader);
    return loader;
  }

  return (context, key) => (loadersByContext.get(context) ?? createLoader(context)).load(key);
}
