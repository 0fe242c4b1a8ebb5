import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateFee,
  CURRENCIES,
  formatAmount,
  formatBasisPoints,
  MAX_AMOUNT,
  parseAmount,
  splitByBasisPoints,
} from '.';

describe('parseAmount', () => {
  it.each([
    ['٧٥٠٠٠', 'YER', 75_000],
    ['۷۵۰۰۰', 'YER', 75_000],
    ['٧٥٬٠٠٠', 'YER', 75_000],
    [' 75,000 ', 'YER', 75_000],
    ['75 000', 'YER', 75_000],
    ['75000.00', 'YER', 75_000],
    ['\u200f75،000', 'YER', 75_000],
    ['٣٤٫٢٥', 'USD', 3425],
    ['1,019.99', 'USD', 101_999],
    ['0.7', 'SAR', 70],
  ])('parses "%s" %s', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  it.each([
    ['75.000', 'YER', 'could mean thousands'],
    ['2.005', 'USD', 'could mean thousands'],
    ['34,25', 'USD', 'comma separates thousands'],
    ['0,005', 'USD', 'comma separates thousands'],
    ['7.5', 'YER', 'whole amount'],
    ['1.2345', 'USD', 'too many digits'],
    ['2e3', 'YER', 'digits only'],
    ['-8', 'YER', 'digits only'],
    ['', 'YER', 'Enter an amount'],
    ['0', 'YER', 'above zero'],
    ['9007199254740995', 'YER', 'too large'],
  ])('rejects "%s" %s with its cause', (text, currency, expectedCause) => {
    expect(parseAmount(text, currency).error.en).toContain(expectedCause);
  });

  it('inverts formatAmount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: MAX_AMOUNT }),
        fc.constantFrom(...CURRENCIES),
        (amount, currency) => {
          expect(parseAmount(formatAmount(amount, currency), currency).value).toBe(amount);
        }
      ),
      { seed: 1 }
    );
  });
});

describe('calculateFee', () => {
  it.each([
    [50_000, 250],
    [20_100, 101],
    [20_099, 100],
    [1, 100],
  ])('charges %i a fee of %i at 50 basis points with a minimum of 100', (amount, expected) => {
    expect(calculateFee(amount, 50, 100)).toBe(expected);
  });
});

describe('splitByBasisPoints', () => {
  it.each([
    [10_000, 300, 9700],
    [150, 5, 145],
    [1250, 38, 1212],
    [1, 0, 1],
  ])('splits %i into %i and %i at 300 basis points', (amount, share, remainder) => {
    expect(splitByBasisPoints(amount, 300)).toEqual({ share, remainder });
  });
});

describe('formatBasisPoints', () => {
  it.each([
    [50, '0.5%'],
    [125, '1.25%'],
    [1000, '10%'],
    [0, '0%'],
  ])('formats %i as %s', (basisPoints, expected) => {
    expect(formatBasisPoints(basisPoints)).toBe(expected);
  });
});
