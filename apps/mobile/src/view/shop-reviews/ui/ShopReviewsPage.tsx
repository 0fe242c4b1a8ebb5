import { type Review, reviewEndpoints } from '@qamariya/contracts/reviews';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ReviewList, useReviewMessages } from '~/entity/review';
import { useEndpointList } from '~/shared/api';
import { Button, ChipGroup, EmptyState, Screen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ReplySheet } from './ReplySheet';

export function ShopReviewsPage(): ReactNode {
  const t = useMessages();
  const reviewText = useReviewMessages();
  const common = useCommonMessages();
  const [filter, setFilter] = useState<'unanswered'>();
  const [selectedReview, setSelectedReview] = useState<Review>();
  const reviews = useEndpointList(reviewEndpoints.listReceived, { query: { filter } });

  return (
    <Screen title={reviewText('reviews')} scroll={false}>
      <View className="px-5 pb-1">
        <ChipGroup
          label={common('status')}
          options={[
            { value: undefined, label: common('all') },
            { value: 'unanswered', label: t('unanswered') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <ReviewList
        query={reviews}
        showsProduct
        empty={filter && <EmptyState title={t('nothingToAnswer')} />}
        renderAction={(review) => (
          <Button
            label={t(review.reply === null ? 'reply' : 'editReply')}
            variant={review.reply === null ? 'secondary' : 'text'}
            compact
            onPress={() => setSelectedReview(review)}
          />
        )}
      />
      {selectedReview && (
        <ReplySheet review={selectedReview} onClose={() => setSelectedReview(undefined)} />
      )}
    </Screen>
  );
}
