import { z } from 'zod';

import type { LocalizedText } from '../language';

export const CURRENCIES = ['YER', 'USD', 'SAR'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = (typeof CURRENCIES)[number];

/** YER is stored in whole rials, because cash cannot pay a fraction. */
export const CURRENCY_DECIMALS: Record<Currency, number> = { YER: 0, USD: 2, SAR: 2 };

export const CURRENCY_NAMES: Record<Currency, LocalizedText> = {
  YER: { en: 'Yemeni rial', ar: 'ريال يمني' },
  USD: { en: 'US dollar', ar: 'دولار أمريكي' },
  SAR: { en: 'Saudi riyal', ar: 'ريال سعودي' },
};

export const CURRENCY_SYMBOLS: Record<Currency, LocalizedText> = {
  YER: { en: 'YER', ar: 'ر.ي' },
  USD: { en: 'USD', ar: 'دولار' },
  SAR: { en: 'SAR', ar: 'ر.س' },
};

/** The largest single movement, in minor units. */
export const MAX_AMOUNT = 1_000_000_000_000;

export const amountSchema = z.int().min(1).max(MAX_AMOUNT);

export const moneySchema = z.object({ amount: z.int(), currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;
