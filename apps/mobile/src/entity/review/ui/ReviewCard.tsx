import { isolateText } from '@qamariya/contracts/language';
import type { Review } from '@qamariya/contracts/reviews';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Card, StarRow, Text } from '~/shared/ui';

import { useReviewMessages } from '../model/messages';
import { ReportButton } from './ReportButton';

interface ReviewCardProps {
  review: Review;
  showsProduct?: boolean;
  reportable?: boolean;
  /** A control below the review. */
  children?: ReactNode;
}

export function ReviewCard({
  review,
  showsProduct,
  reportable = true,
  children,
}: ReviewCardProps): ReactNode {
  const t = useReviewMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();

  return (
    <Card>
      <View className="flex-row">
        <View className="flex-1 items-start gap-1">
          {showsProduct && (
            <Text variant="small" weight="semibold">
              {isolateText(review.productTitle, language)}
            </Text>
          )}
          <StarRow rating={review.rating} />
          <Text variant="caption" tone="muted">
            {isolateText(review.authorName, language)} · {formatDate(review.createdAt)}
          </Text>
        </View>
        {reportable && (
          <View className="-me-3 -mt-3">
            <ReportButton target="review" targetId={review.id} />
          </View>
        )}
      </View>
      {review.text !== '' && <Text>{isolateText(review.text, language)}</Text>}
      {review.reply !== null && (
        <View className="rounded-xl bg-ink-50 px-3 py-2">
          <Text variant="caption" weight="semibold" tone="muted">
            {t('shopReply')}
          </Text>
          <Text variant="small">{isolateText(review.reply, language)}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}
