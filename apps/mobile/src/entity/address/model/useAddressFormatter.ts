import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { isolateText } from '@qamariya/contracts/language';
import type { Address } from '@qamariya/contracts/orders';

import { useFormatters, useLanguage } from '~/shared/i18n';

/** Returns a function that writes an address on one line, without its phone. */
export function useAddressFormatter(): (address: Address) => string {
  const language = useLanguage();
  const { formatList } = useFormatters();
  return ({ district, landmark, governorate }) =>
    formatList([
      isolateText(formatList([district, landmark]), language),

      GOVERNORATE_NAMES[governorate][language],
    ]);
}
