import { z } from 'zod';

import type { LocalizedText } from '../language';
import { formatDecimal } from '../money';
import { describeIssue } from '../validation';

export const FOREIGN_CURRENCIES = ['USD', 'SAR'] as const;
export type ForeignCurrency = (typeof FOREIGN_CURRENCIES)[number];

/** Sana'a and Aden rials trade at different rates. One deployment serves one zone. */
export const RATE_ZONES = ['sanaa', 'aden'] as const;
export const RATE_ZONE_NAMES: Record<(typeof RATE_ZONES)[number], LocalizedText> = {
  sanaa: { en: 'Sana’a', ar: 'صنعاء' },
  aden: { en: 'Aden', ar: 'عدن' },
};

/** The company pays `buy` for a foreign currency and charges `sell` for it. */
export const RATE_SIDES = ['buy', 'sell'] as const;
export type RateSide = (typeof RATE_SIDES)[number];
export const RATE_SIDE_NAMES: Record<RateSide, LocalizedText> = {
  buy: { en: 'Buy rate', ar: 'سعر الشراء' },
  sell: { en: 'Sell rate', ar: 'سعر البيع' },
};

/** A rate is the YER price of one major unit, scaled by 10^RATE_DECIMALS. */
export const RATE_DECIMALS = 2;

const rateSchema = z.int().min(1).max(100_000_000);

export const ratePairSchema = z
  .object({ buy: rateSchema, sell: rateSchema })
  .refine(({ buy, sell }) => buy <= sell, {
    path: ['buy'],
    ...describeIssue({
      en: 'The buy rate cannot be above the sell rate',
      ar: 'لا يمكن أن يزيد سعر الشراء على سعر البيع',
    }),
  });

export const quotesSchema = z.object({ USD: ratePairSchema, SAR: ratePairSchema });
export type Quotes = z.infer<typeof quotesSchema>;

export function formatRate(rate: number): string {
  return String(Number(formatDecimal(rate, RATE_DECIMALS)));
}
