import { z } from 'zod';

import { idSchema } from './endpoint';

/** The query of a list that is paged by id. Override `cursor` for another sort key. */
export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** The query of a list that is paged by creation time, whose cursor is opaque. */
export const timePageQuerySchema = pageQuerySchema.extend({
  cursor: z.string().max(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
