export { calculateExchange, type ExchangeTerms } from './calculate';
export {
  exchangeEndpoints,
  type ExchangeQuote,
  exchangeRefusals,
  QUOTE_LIFETIME_MS,
} from './endpoints';
