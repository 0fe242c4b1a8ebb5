import { geographyEndpoints } from '@qamariya/contracts/geography';

import { buildSinglePage, defineRoute, type Feature } from '#platform';

import { listCountries } from './list-countries';

export const geographyFeature: Feature = {
  routes: [
    defineRoute(geographyEndpoints.listCountries, ({ language }) =>
      buildSinglePage(listCountries(language))
    ),
  ],
};
