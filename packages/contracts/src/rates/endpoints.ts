import { z } from 'zod';

import { createPageSchema, defineEndpoint, defineRefusal, type Wire } from '../http';
import { CURRENCY_NAMES } from '../money';
import { dateSchema, timestampSchema } from '../time';
import {
  type ForeignCurrency,
  formatRate,
  quotesSchema,
  RATE_SIDE_NAMES,
  RATE_ZONES,
  type RateSide,
} from './quotes';

export const MAX_HISTORY_DAYS = 90;

const rateSnapshotSchema = z.object({
  base: z.literal('YER'),
  date: dateSchema,
  zone: z.enum(RATE_ZONES),
  /** Mid-market reference rates in YER, for display only. */
  rates: z.record(z.string(), z.number()),
  quotes: quotesSchema,
  /** Exchange is refused while the rates are stale. */
  isStale: z.boolean(),
  createdAt: timestampSchema,
});
export type RateSnapshot = Wire<typeof rateSnapshotSchema>;

const historyDaySchema = rateSnapshotSchema.pick({ date: true, quotes: true });
export type RateHistoryDay = Wire<typeof historyDaySchema>;

export const rateEndpoints = {
  getCurrent: defineEndpoint({
    method: 'GET',
    path: '/rates',
    summary: 'Get the current exchange rates',
    access: 'public',
    response: rateSnapshotSchema,
  }),
  listHistory: defineEndpoint({
    method: 'GET',
    path: '/rates/history',
    summary:
      'List the closing rates of each recent day on which rates were published, oldest first',
    access: 'public',
    query: z.object({
      days: z.coerce.number<number>().int().min(1).max(MAX_HISTORY_DAYS).default(30),
    }),
    response: createPageSchema(historyDaySchema),
  }),
  publish: defineEndpoint({
    method: 'POST',
    path: '/admin/rates',
    summary: 'Publish buy and sell rates',
    access: 'operator',
    body: rateSnapshotSchema.pick({ zone: true, quotes: true }).extend({
      /** Must be true for a change larger than the `rateConfirmationBasisPoints` setting. */
      confirmed: z.boolean().default(false),
    }),
    response: rateSnapshotSchema,
  }),
};

export const rateRefusals = {
  ratesUnavailable: defineRefusal('rates_unavailable', 404, {
    en: 'Exchange rates have not been published yet',
    ar: 'لم تُنشر أسعار الصرف بعد',
  }),
  ratesStale: defineRefusal('rates_stale', 409, {
    en: 'Exchange is paused until we publish new rates',
    ar: 'المصارفة متوقفة مؤقتاً حتى ننشر أسعاراً جديدة',
  }),
  changeUnconfirmed: defineRefusal(
    'rate_change_unconfirmed',
    409,
    ({
      changes,
    }: {
      changes: { currency: ForeignCurrency; side: RateSide; from: number; to: number }[];
    }) => ({
      en: changes
        .map(
          ({ currency, side, from, to }) =>
            `${CURRENCY_NAMES[currency].en}: the ${side} rate goes from ${formatRate(from)} to ${formatRate(to)}`
        )
        .join('\n'),
      ar: changes
        .map(
          ({ currency, side, from, to }) =>
            `${CURRENCY_NAMES[currency].ar}: يتغيّر ${RATE_SIDE_NAMES[side].ar} من ${formatRate(from)} إلى ${formatRate(to)}`
        )
        .join('\n'),
    })
  ),
};
