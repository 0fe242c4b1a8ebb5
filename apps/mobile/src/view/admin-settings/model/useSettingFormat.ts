import { isolateLtr } from '@qamariya/contracts/language';
import {
  CURRENCY_SYMBOLS,
  formatBasisPoints,
  formatCount,
  formatMoney,
} from '@qamariya/contracts/money';
import type { SettingDefinition } from '@qamariya/contracts/settings';

import { useQuantityLabels } from '~/entity/setting';
import { useLanguage } from '~/shared/i18n';

import { useMessages } from './messages';

interface SettingFormat {
  /** Shown at the end of the input. */
  unitLabel?: string;
  formatValue: (value: number) => string;
}

export function useSettingFormat(unit: SettingDefinition['unit']): SettingFormat {
  const t = useMessages();
  const language = useLanguage();
  const getQuantityLabel = useQuantityLabels();

  switch (unit) {
    case 'count':
      return { formatValue: formatCount };
    case 'basisPoints':
      return { unitLabel: '%', formatValue: (value) => isolateLtr(formatBasisPoints(value)) };
    case 'days':
    case 'hours':
    case 'minutes':
      return { unitLabel: t(unit), formatValue: (count) => getQuantityLabel(unit, { count }) };
    case 'YER':
    case 'USD':
    case 'SAR':
      return {
        unitLabel: CURRENCY_SYMBOLS[unit][language],
        formatValue: (amount) => formatMoney(amount, unit, language),
      };
  }
}
