import { parseDecimal } from '@qamariya/contracts/money';
import {
  formatRate,
  type Quotes,
  RATE_DECIMALS,
  RATE_ZONES,
  ratePairSchema,
  type RateSide,
  type RateSnapshot,
} from '@qamariya/contracts/rates';
import { rejectValue } from '@qamariya/contracts/validation';
import { z } from 'zod';

const typedRateSchema = z.string().transform((text, payload) => {
  const { value, error } = parseDecimal(text, RATE_DECIMALS);
  return error ? rejectValue(payload, error) : value;
});
const typedPairSchema = z
  .object({ buy: typedRateSchema, sell: typedRateSchema })
  .pipe(ratePairSchema);

export const formSchema = z.object({
  zone: z.enum(RATE_ZONES),
  quotes: z.object({ USD: typedPairSchema, SAR: typedPairSchema }),
});

function formatPair(pair: Quotes['USD'] | undefined): Record<RateSide, string> {
  return pair ? { buy: formatRate(pair.buy), sell: formatRate(pair.sell) } : { buy: '', sell: '' };
}

export function createFormValues(rates: RateSnapshot | undefined): z.input<typeof formSchema> {
  return {
    zone: rates?.zone ?? 'sanaa',
    quotes: { USD: formatPair(rates?.quotes.USD), SAR: formatPair(rates?.quotes.SAR) },
  };
}
