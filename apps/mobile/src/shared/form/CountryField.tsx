import { geographyEndpoints } from '@qamariya/contracts/geography';
import type { ReactNode } from 'react';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';

import { useMessages } from './messages';
import { type PresetFieldProps, SelectField } from './SelectField';

export function useCountries({ enabled }: { enabled?: boolean } = {}): EndpointQuery<
  typeof geographyEndpoints.listCountries
> {
  return useEndpointQuery(
    geographyEndpoints.listCountries,
    {},
    { enabled, staleTime: Infinity, persist: true }
  );
}

export function CountryField({ label, ...props }: PresetFieldProps<string>): ReactNode {
  const t = useMessages();
  const countries = useCountries();
  const options =
    countries.data?.items.map(({ code, name }) => ({ value: code, label: name })) ?? [];
  return (
    <SelectField
      label={label ?? t('country')}
      options={options}
      fallback={<QueryView query={countries} />}
      {...props}
    />
  );
}
