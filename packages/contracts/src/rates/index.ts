import { z } from 'zod';

import { defineEndpoint, defineRefusal, type Wire } from '../http';
import type { LocalizedText } from '../language';
import { formatDecimal } from '../money';
import { timestampSchema } from '../time';

export const FOREIGN_CURRENCIES = ['USD', 'SAR'] as const;
export type ForeignCurrency = (typeof FOREIGN_CURRENCIES)[number];

/** Sana'a and Aden rials trade at different rates. One deployment serves one zone. */
export const RATE_ZONES = ['sanaa', 'aden'] as const;
export type RateZone = (typeof RATE_ZONES)[number];
export const RATE_ZONE_NAMES: Record<RateZone, LocalizedText> = {
  sanaa: { en: 'Sana’a', ar: 'صنعاء' },
  aden: { en: 'Aden', ar: 'عدن' },
};

/** A rate is the YER price of one major unit, scaled by 10^RATE_DECIMALS. */
export const RATE_DECIMALS = 2;

const rateSchema = z.int().min(1).max(100_000_000);

/** The company pays `buy` for a foreign currency and charges `sell` for it. */
export const quotesSchema = z.record(
  z.enum(FOREIGN_CURRENCIES),
  z.object({ buy: rateSchema, sell: rateSchema })
);
export type Quotes = z.infer<typeof quotesSchema>;

const rateSnapshotSchema = z.object({
  base: z.literal('YER'),
  date: z.string(),
  zone: z.enum(RATE_ZONES),
  /** Mid-market reference rates in YER, for display only. */
  rates: z.record(z.string(), z.number()),
  quotes: quotesSchema,
  createdAt: timestampSchema,
});
export type RateSnapshot = Wire<typeof rateSnapshotSchema>;

export function formatRate(rate: number): string {
  return String(Number(formatDecimal(rate, RATE_DECIMALS)));
}

export const rateEndpoints = {
  getCurrent: defineEndpoint({
    method: 'GET',
    path: '/rates',
    summary: 'Get the current exchange rates',
    access: 'public',
    response: rateSnapshotSchema,
  }),
};

export const rateRefusals = {
  ratesUnavailable: defineRefusal('rates_unavailable', 404, {
    en: 'Exchange rates have not been published yet',
    ar: 'لم تُنشر أسعار الصرف بعد',
  }),
};
