import { type Governorate, GOVERNORATE_NAMES } from '@qamariya/contracts/geography';

import { useLanguage } from '~/shared/i18n';

import { useCoverageMessages } from './messages';

/** Returns a function that names a route, such as "Aden to Taiz" or "Within Aden". */
export function useRouteFormatter(): (origin: Governorate, destination: Governorate) => string {
  const t = useCoverageMessages();
  const language = useLanguage();
  return (origin, destination) =>
    t(origin === destination ? 'localRoute' : 'route', {
      origin: GOVERNORATE_NAMES[origin][language],
      destination: GOVERNORATE_NAMES[destination][language],
    });
}
