import { type Category, type OwnProduct, productSheetEndpoints } from '@qamariya/contracts/catalog';
import type { Language } from '@qamariya/contracts/language';

import { createCsvReply, type CsvRow } from '#modules/sheets';
import type { Executor, FileReply, RouteRequest } from '#platform';

import { listActiveCategories } from '../categories';
import { listOwnProducts } from '../inventory';

const BATCH_SIZE = 500;
const { columns } = productSheetEndpoints.import;
type ColumnKey = keyof typeof columns;
const COLUMN_KEYS = Object.keys(columns) as ColumnKey[];

/** Builds one row an option. Values that belong to the whole product appear once. */
function buildRows(
  product: OwnProduct,
  categories: readonly Category[],
  language: Language
): CsvRow[] {
  const variants = product.options.length > 0 ? product.options : [{ ...product, name: null }];
  const cheapestIndex = variants.findIndex(({ price }) => price === product.price);
  const categoryName =
    categories.find(({ id }) => id === product.categoryId)?.name[language] ?? null;

  return variants.map(({ name, price, stock, orderedCount }, index) => {
    const cells: Record<ColumnKey, CsvRow[number]> = {
      title: product.title,
      option: name,
      price,
      stock,
      previousPrice: index === cheapestIndex ? product.previousPrice : null,
      category: index === 0 ? categoryName : null,
      description: index === 0 ? product.description : null,
      orderedCount,
      qamariyaId: product.id,
    };
    return COLUMN_KEYS.map((key) => cells[key]);
  });
}

async function* generateRows(
  executor: Executor,
  ownerId: string,
  language: Language
): AsyncGenerator<CsvRow> {
  yield COLUMN_KEYS.map((key) => columns[key].label[language]);
  const categories = await listActiveCategories(executor);
  let cursor: string | undefined;
  do {
    const page = await listOwnProducts(executor, ownerId, {
      filter: 'active',
      limit: BATCH_SIZE,
      cursor,
    });
    yield* page.items.flatMap((product) => buildRows(product, categories, language));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function exportProducts({
  context,
  session,
  language,
}: RouteRequest<typeof productSheetEndpoints.export>): FileReply {
  return createCsvReply('products.csv', generateRows(context.db, session.userId, language));
}
