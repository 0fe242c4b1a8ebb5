import { booksEndpoints } from '@qamariya/contracts/books';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Card, EmptyState, ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { PartnerBalances } from './PartnerBalances';

export function PartnerPositions(): ReactNode {
  const t = useMessages();
  const query = useEndpointQuery(booksEndpoints.listPartnerPositions, {});
  if (!query.data) return <QueryView query={query} />;
  if (query.data.items.length === 0) return <EmptyState title={t('noPartners')} />;

  return (
    <View className="flex-row flex-wrap gap-4">
      {query.data.items.map(({ id, name, balances }) => (
        <Card key={id} className="w-full max-w-md pt-2">
          <ListRow
            icon={Globe}
            tone="sky"
            title={name}
            onPress={() => router.push(`/admin/books/partners/${id}`)}
          />
          <PartnerBalances balances={balances} />
        </Card>
      ))}
    </View>
  );
}
