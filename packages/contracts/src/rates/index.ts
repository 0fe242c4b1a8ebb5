export {
  MAX_HISTORY_DAYS,
  rateEndpoints,
  type RateHistoryDay,
  rateRefusals,
  type RateSnapshot,
} from './endpoints';
export {
  FOREIGN_CURRENCIES,
  type ForeignCurrency,
  formatRate,
  type Quotes,
  RATE_DECIMALS,
  RATE_SIDE_NAMES,
  RATE_SIDES,
  RATE_ZONE_NAMES,
  RATE_ZONES,
  ratePairSchema,
  type RateSide,
} from './quotes';
