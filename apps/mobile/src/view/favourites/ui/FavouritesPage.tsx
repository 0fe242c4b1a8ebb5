import { favouriteEndpoints } from '@qamariya/contracts/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CartButton } from '~/entity/cart';
import { ProductGrid } from '~/entity/product';
import { useEndpointList } from '~/shared/api';
import { EmptyState, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function FavouritesPage(): ReactNode {
  const t = useMessages();
  const favourites = useEndpointList(favouriteEndpoints.list, {}, { persist: true });

  return (
    <Screen title={t('favourites')} width="wide" scroll={false} actions={<CartButton />}>
      <ProductGrid
        query={favourites}
        empty={
          <EmptyState
            title={t('noFavourites')}
            message={t('noFavouritesHint')}
            action={{ label: t('browse'), onPress: () => router.dismissTo('/store') }}
          />
        }
      />
    </Screen>
  );
}
