import { partnerEndpoints } from '@qamariya/contracts/partners';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function FromAbroadRow({ country }: { country: string }): ReactNode {
  const t = useMessages();
  const partners = useEndpointQuery(partnerEndpoints.list, {}).data?.items ?? [];
  const names = partners
    .filter(({ countries }) => countries.includes(country))
    .map(({ name }) => name);

  return (
    <ListRow
      icon={Globe}
      tone="sky"
      title={t('fromAbroad')}
      subtitle={
        names.length > 0
          ? t('throughPartners', { names: names.join(` ${t('or')} `) })
          : t('fromAbroadHint')
      }
      onPress={() => router.push('/receive')}
    />
  );
}
