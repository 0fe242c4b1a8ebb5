import { productEndpoints } from '@qamariya/contracts/catalog';
import { commonRefusals } from '@qamariya/contracts/http';
import { reviewEndpoints } from '@qamariya/contracts/reviews';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDestination } from '~/entity/address';
import { useDeliveryRoutes } from '~/entity/coverage';
import { useFavouriteIds } from '~/entity/product';
import { hasRefusalCode, queryClient, useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { EmptyState, Screen, SkeletonTiles } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ProductScreen } from './ProductScreen';

const LATEST_REVIEW_COUNT = 2;

export function ProductPage(): ReactNode {
  const t = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useEndpointQuery(productEndpoints.get, { params: { id } });
  const reviews = useEndpointQuery(reviewEndpoints.listForProduct, {
    params: { id },
    query: { limit: LATEST_REVIEW_COUNT },
  });
  // Prefetches for `ProductScreen`.
  useFavouriteIds();
  useDeliveryRoutes(useDestination());

  if (hasRefusalCode(product.error, commonRefusals.notFound)) {
    return (
      <Screen title="">
        <EmptyState
          title={t('unavailable')}
          action={{ label: t('browse'), onPress: () => router.dismissTo('/store') }}
        />
      </Screen>
    );
  }
  if (!product.data) {
    return (
      <Screen title="">
        <QueryView query={product} skeleton={<SkeletonTiles columnCount={1} />} />
      </Screen>
    );
  }
  return (
    <ProductScreen
      product={product.data}
      latestReviews={reviews.data?.items ?? []}
      updatedAt={product.dataUpdatedAt}
      onRefresh={() => queryClient.invalidateQueries()}
    />
  );
}
