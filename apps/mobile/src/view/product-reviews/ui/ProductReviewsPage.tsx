import { productEndpoints } from '@qamariya/contracts/catalog';
import { isolateText } from '@qamariya/contracts/language';
import { reviewEndpoints } from '@qamariya/contracts/reviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewList, useReviewMessages } from '~/entity/review';
import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { ListRow, Screen, StarRating } from '~/shared/ui';

export function ProductReviewsPage(): ReactNode {
  const t = useReviewMessages();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useEndpointQuery(productEndpoints.get, { params: { id } }).data;
  const reviews = useEndpointList(reviewEndpoints.listForProduct, { params: { id } });

  return (
    <Screen title={t('reviews')} scroll={false}>
      <ReviewList
        query={reviews}
        header={
          product && (
            <ListRow
              leading={<Photo id={product.photos[0]} className="h-14 w-14 rounded-xl" />}
              title={isolateText(product.title, language)}
              trailing={
                product.rating !== null && (
                  <StarRating rating={product.rating} count={product.ratingCount} />
                )
              }
            />
          )
        }
      />
    </Screen>
  );
}
