import type { Review } from '@qamariya/contracts/reviews';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '~/shared/query';
import { EmptyState } from '~/shared/ui';

import { useReviewMessages } from '../model/messages';
import { ReviewCard } from './ReviewCard';

interface ReviewListProps {
  query: UseInfiniteQueryResult<Review[]>;
  showsProduct?: boolean;
  header?: ReactNode;
  /** Defaults to "No reviews yet". */
  empty?: ReactNode;
  renderAction?: (review: Review) => ReactNode;
}

export function ReviewList({
  showsProduct,
  empty,
  renderAction,
  ...list
}: ReviewListProps): ReactNode {
  const t = useReviewMessages();
  return (
    <PagedList
      {...list}
      getKey={(review) => review.id}
      renderItem={(review) => (
        <View className="pb-3">
          <ReviewCard review={review} showsProduct={showsProduct}>
            {renderAction?.(review)}
          </ReviewCard>
        </View>
      )}
      empty={empty ?? <EmptyState title={t('noReviews')} message={t('noReviewsHint')} />}
    />
  );
}
