import {
  type Category,
  optionInputSchema,
  productInputSchema,
  typedOptionalPriceSchema,
  typedPriceSchema,
  typedStockSchema,
} from '@qamariya/contracts/catalog';
import { idSchema } from '@qamariya/contracts/http';
import { localizeText } from '@qamariya/contracts/language';
import { cleanText } from '@qamariya/contracts/text';
import { rejectValue } from '@qamariya/contracts/validation';
import { z } from 'zod';

import { hasCategoryName } from '../categories';

export interface ProductRow {
  title: string;
  option?: string;
  price: number;
  stock: number;
  previousPrice?: number | null;
  category?: Category;
  description?: string;
  orderedCount?: number;
  qamariyaId?: string;
}

export function createRowSchema(categories: readonly Category[]): z.ZodType<ProductRow> {
  const names = localizeText((language) =>
    categories.map(({ name }) => name[language]).join(' · ')
  );
  const categorySchema = z.string().transform(
    (name, payload) =>
      categories.find((category) => hasCategoryName(category, cleanText(name))) ??
      rejectValue(payload, {
        en: `Use one of: ${names.en}`,
        ar: `اكتب أحد هذه التصنيفات: ${names.ar}`,
      })
  );

  return productInputSchema.pick({ title: true, description: true }).extend({
    option: optionInputSchema.shape.name.optional(),
    price: typedPriceSchema,
    stock: typedStockSchema,
    previousPrice: typedOptionalPriceSchema.optional(),
    category: categorySchema.optional(),
    orderedCount: typedStockSchema.optional(),
    qamariyaId: idSchema.optional(),
  });
}
