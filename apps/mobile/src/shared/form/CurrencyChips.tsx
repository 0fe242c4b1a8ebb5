import {
  CURRENCIES,
  type Currency,
  CURRENCY_NAMES,
  CURRENCY_SYMBOLS,
} from '@qamariya/contracts/money';
import type { ReactNode } from 'react';

import { useLanguage } from '~/shared/i18n';
import { ChipGroup, useCommonMessages } from '~/shared/ui';

interface CurrencyChipsProps {
  value: Currency;
  onChange: (currency: Currency) => void;
  layout?: 'wrap' | 'center';
}

export function CurrencyChips(props: CurrencyChipsProps): ReactNode {
  const common = useCommonMessages();
  const language = useLanguage();
  const options = CURRENCIES.map((code) => ({
    value: code,
    label:
      language === 'ar' && code !== 'USD'
        ? CURRENCY_NAMES[code].ar
        : CURRENCY_SYMBOLS[code][language],
  }));
  return <ChipGroup label={common('currency')} options={options} {...props} />;
}
