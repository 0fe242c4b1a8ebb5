import { productSheetEndpoints } from '@qamariya/contracts/catalog';
import type { SheetReport } from '@qamariya/contracts/sheets';
import { foldText } from '@qamariya/contracts/text';
import { HOUR_MS } from '@qamariya/contracts/time';
import { inArray, or } from 'drizzle-orm';

import { buildSheetReport, readSheet } from '#modules/sheets';
import { consumeRateLimit, type RateLimit, type RouteRequest } from '#platform';
import { products } from '#schema/catalog';

import { listActiveCategories } from '../categories';
import { lockShopProducts, lockTraderShop } from '../save-product';
import { runCatalogEdit } from '../search/search-cache';
import { writeProducts } from '../write-products';
import { planImport } from './plan-import';
import { createRowSchema } from './product-row';

const IMPORT_LIMIT: RateLimit = { name: 'product-sheet', maxAttempts: 120, windowMs: HOUR_MS };

export async function importProducts({
  context,
  session,
  file,
  body,
  language,
}: RouteRequest<typeof productSheetEndpoints.import>): Promise<SheetReport> {
  await consumeRateLimit(context, IMPORT_LIMIT, session.userId);
  const categories = await listActiveCategories(context.db);
  const { columns } = productSheetEndpoints.import;
  const sheet = await readSheet(file, {
    columns,
    rowSchema: createRowSchema(categories),
    language,
  });
  const isNamedInSheet = or(
    inArray(
      products.id,
      sheet.rows.flatMap(({ value }) => value.qamariyaId ?? [])
    ),
    inArray(
      products.foldedTitle,
      sheet.rows.map(({ value }) => foldText(value.title))
    )
  );

  return runCatalogEdit(context, async (tx) => {
    const { id: shopId } = await lockTraderShop(tx, session.userId);
    const storedProducts = await lockShopProducts(tx, shopId, isNamedInSheet);
    const plan = planImport(sheet.rows, { shopId, storedProducts, categories, language });
    if (body.mode === 'import') await writeProducts(tx, plan.changedProducts);
    return buildSheetReport(plan.entries, [...sheet.errors, ...plan.errors]);
  });
}
