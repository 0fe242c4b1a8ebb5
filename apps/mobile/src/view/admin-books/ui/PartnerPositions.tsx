import { booksEndpoints } from '@qamariya/contracts/books';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PartnerBalances } from '~/entity/books';
import { useEndpointQuery } from '~/shared/api';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Card, ListRow } from '~/shared/ui';

export function PartnerPositions(): ReactNode {
  const query = useEndpointQuery(booksEndpoints.listPartnerPositions, {});
  if (!query.data) return <QueryView query={query} />;

  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <View className="flex-row flex-wrap gap-4">
        {query.data.items.map(({ account, id, name, balances }) => (
          <Card key={id ?? account} className="w-full max-w-md pt-2">
            <ListRow
              icon={account === 'billers' ? Wifi : Globe}
              tone="sky"
              title={name}
              onPress={() => router.push(`/admin/books/partners/${id ?? account}`)}
            />
            <PartnerBalances balances={balances} />
          </Card>
        ))}
      </View>
    </>
  );
}
