import { isolateLtr } from '@qamariya/contracts/language';
import { type Currency, CURRENCY_SYMBOLS, formatAmount } from '@qamariya/contracts/money';
import type { ReactNode } from 'react';

import { useLanguage } from '~/shared/i18n';

import { getLineHeight, Text, type TextProps, type TextVariant } from './Text';

const SYMBOL_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  display: 'heading',
  title: 'heading',
  heading: 'small',
};

interface AmountProps extends TextProps {
  amount: number;
  currency?: Currency;
  /** Prefixes a positive amount with a plus sign. */
  signed?: boolean;
  /** Replaces the digits with dots. */
  concealed?: boolean;
}

function getSign(amount: number, signed: boolean): string {
  if (amount < 0) return '−';
  return signed && amount > 0 ? '+' : '';
}

export function Amount({
  amount,
  currency = 'YER',
  signed = false,
  concealed,
  variant = 'label',
  ...props
}: AmountProps): ReactNode {
  const language = useLanguage();
  const figure = concealed
    ? '••••'
    : getSign(amount, signed) + formatAmount(Math.abs(amount), currency);
  const needsIsolate = language === 'ar' && (signed || amount < 0);
  return (
    <Text variant={variant} numberOfLines={1} {...props}>
      {needsIsolate ? isolateLtr(figure) : figure}{' '}
      <Text
        variant={SYMBOL_VARIANTS[variant] ?? 'caption'}
        tone={props.tone}
        weight="semibold"
        style={{ lineHeight: getLineHeight(variant, props.adjustsFontSizeToFit) }}>
        {CURRENCY_SYMBOLS[currency][language]}
      </Text>
    </Text>
  );
}
