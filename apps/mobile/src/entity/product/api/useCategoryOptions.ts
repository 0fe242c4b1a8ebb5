import { categoryEndpoints } from '@qamariya/contracts/catalog';
import { MINUTE_MS } from '@qamariya/contracts/time';

import { useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';

/** Lists the active categories as options of a picker. It is empty until they are loaded. */
export function useCategoryOptions(): { value: string; label: string }[] {
  const language = useLanguage();
  const { data } = useEndpointQuery(
    categoryEndpoints.list,
    {},
    { persist: true, staleTime: 5 * MINUTE_MS }
  );
  return data?.items.map(({ id, name }) => ({ value: id, label: name[language] })) ?? [];
}
