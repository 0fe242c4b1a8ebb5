import { insertCategory } from '@qamariya/server/modules/catalog';

import type { DevServer } from '../dev-server';

export const CATEGORY_NAMES = {
  honey: { ar: 'عسل وبن', en: 'Honey and coffee' },
  electronics: { ar: 'إلكترونيات', en: 'Electronics' },
  clothing: { ar: 'ملابس', en: 'Clothing' },
  home: { ar: 'المنزل', en: 'Home' },
  food: { ar: 'مواد غذائية', en: 'Groceries' },
  beauty: { ar: 'عطور وعناية', en: 'Perfume and care' },
  school: { ar: 'مدرسة وألعاب', en: 'School and toys' },
};

export async function loadCategories({ context }: DevServer): Promise<void> {
  for (const [index, name] of Object.values(CATEGORY_NAMES).entries()) {
    await insertCategory(context.db, { name, position: index + 1, active: true });
  }
}
