import { z } from 'zod';

import { dateSchema, DAY_MS } from '../time';
import { describeIssue } from '../validation';

const MAX_PERIOD_DAYS = 366;

/** Asia/Aden dates, both inclusive. Add fields with `safeExtend`, which keeps the checks. */
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    ...describeIssue({
      en: 'The end date is before the start date',
      ar: 'تاريخ النهاية يسبق تاريخ البداية',
    }),
  })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_PERIOD_DAYS * DAY_MS, {
    path: ['to'],
    ...describeIssue({ en: 'Choose a period of at most one year', ar: 'اختر فترة لا تتجاوز سنة' }),
  });
export type Period = z.infer<typeof periodSchema>;
