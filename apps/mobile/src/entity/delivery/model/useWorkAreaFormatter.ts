import { type Governorate, GOVERNORATE_NAMES, GOVERNORATES } from '@qamariya/contracts/geography';

import { useFormatters, useLanguage } from '~/shared/i18n';

import { useDeliveryMessages } from './messages';

/** Returns a function that names the governorates of a courier. */
export function useWorkAreaFormatter(): (governorates: readonly Governorate[]) => string {
  const t = useDeliveryMessages();
  const language = useLanguage();
  const { formatList } = useFormatters();
  return (governorates) =>
    governorates.length === GOVERNORATES.length
      ? t('allGovernorates')
      : formatList(governorates.map((code) => GOVERNORATE_NAMES[code][language]));
}
