import type { Language } from '../language';
import { type Currency, CURRENCY_DECIMALS, CURRENCY_SYMBOLS } from './currency';

/** Formats an integer scaled by 10^`decimals` as a plain decimal string, such as "-1200.50". */
export function formatDecimal(value: number, decimals: number): string {
  const sign = value < 0 ? '-' : '';
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  if (decimals === 0) return sign + digits;
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

const groupingFormat = new Intl.NumberFormat('en-US');

/** Formats an integer with Western digits and thousands separators, such as "12,500". */
export function formatCount(count: number): string {
  return groupingFormat.format(count);
}

/** Formats minor units with Western digits and thousands separators, such as "1,200.50". */
export function formatAmount(amount: number, currency: Currency): string {
  return formatDecimal(amount, CURRENCY_DECIMALS[currency]).replace(/\d+/, (integerPart) =>
    formatCount(Number(integerPart))
  );
}

export function formatMoney(amount: number, currency: Currency, language: Language): string {
  return `${formatAmount(amount, currency)} ${CURRENCY_SYMBOLS[currency][language]}`;
}

export function formatBasisPoints(basisPoints: number): string {
  return `${formatDecimal(basisPoints, 2).replace(/\.?0{1,2}$/, '')}%`;
}
