export {
  calculateFee,
  calculateShare,
  divideHalfUp,
  splitByBasisPoints,
  sumBy,
} from './arithmetic';
export {
  amountSchema,
  CURRENCIES,
  type Currency,
  CURRENCY_DECIMALS,
  CURRENCY_NAMES,
  CURRENCY_SYMBOLS,
  currencySchema,
  MAX_AMOUNT,
  type Money,
  moneySchema,
} from './currency';
export { formatAmount, formatBasisPoints, formatCount, formatDecimal, formatMoney } from './format';
export { createTypedAmountSchema, parseAmount, parseDecimal } from './parse';
