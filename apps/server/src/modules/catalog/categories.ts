import {
  catalogRefusals,
  type Category,
  type categoryEndpoints,
  OTHER_CATEGORY,
} from '@qamariya/contracts/catalog';
import { LANGUAGES, type LocalizedText } from '@qamariya/contracts/language';
import { foldText } from '@qamariya/contracts/text';
import { eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import {
  createId,
  defineCachedQuery,
  type Executor,
  requireRow,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';
import { categories } from '#schema/catalog';

type CategoryRow = typeof categories.$inferSelect;

export function listAllCategories(executor: Executor): Promise<CategoryRow[]> {
  return executor.select().from(categories).orderBy(categories.position, categories.id);
}

const activeCategories = defineCachedQuery(async (executor) => {
  const rows = await listAllCategories(executor);
  return [
    ...rows.filter((row) => row.active).map(({ id, name }) => ({ id, name })),
    OTHER_CATEGORY,
  ];
});

export function listActiveCategories(executor: Executor): Promise<Category[]> {
  return activeCategories.get(executor);
}

export function hasCategoryName(category: Category, name: string): boolean {
  return LANGUAGES.some((language) => foldText(category.name[language]) === foldText(name));
}

export async function insertCategory(
  executor: Executor,
  category: Omit<CategoryRow, 'id'>
): Promise<CategoryRow> {
  return requireRow(
    await executor
      .insert(categories)
      .values({ ...category, id: createId() })
      .returning()
  );
}

async function assertUniqueName(
  tx: Transaction,
  name: LocalizedText,
  categoryId?: string
): Promise<void> {
  const otherCategories = [...(await listAllCategories(tx)), OTHER_CATEGORY].filter(
    ({ id }) => id !== categoryId
  );
  const isDuplicate = otherCategories.some(
    (category) => hasCategoryName(category, name.ar) || hasCategoryName(category, name.en)
  );
  if (isDuplicate) throw catalogRefusals.duplicateCategory();
}

/** Updates the category `categoryId`, or creates one when it is omitted. */
export async function saveCategory(
  { context, session, body }: RouteRequest<(typeof categoryEndpoints)['create' | 'update']>,
  categoryId?: string
): Promise<CategoryRow> {
  const savedCategory = await runTransaction(context, async (tx) => {
    await assertUniqueName(tx, body.name, categoryId);
    const category = categoryId
      ? requireRow(
          await tx.update(categories).set(body).where(eq(categories.id, categoryId)).returning()
        )
      : await insertCategory(tx, body);
    recordAudit(tx, {
      operatorId: session.userId,
      action: categoryId ? 'categories.update' : 'categories.create',
      summary: { en: `Category saved: ${body.name.en}`, ar: `حفظ التصنيف: ${body.name.ar}` },
      refId: category.id,
    });
    return category;
  });
  activeCategories.invalidate(context.db);
  return savedCategory;
}
