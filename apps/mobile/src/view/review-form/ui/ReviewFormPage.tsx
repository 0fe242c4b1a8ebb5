import { reviewEndpoints } from '@qamariya/contracts/reviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { FormLoader } from '~/shared/query';

import { useMessages } from '../model/messages';
import { ReviewForm } from './ReviewForm';

export function ReviewFormPage(): ReactNode {
  const t = useMessages();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const products = useEndpointQuery(reviewEndpoints.listForOrder, { params: { id: orderId } });
  return (
    <FormLoader title={t('title')} query={products}>
      {({ items }) => <ReviewForm orderId={orderId} products={items} />}
    </FormLoader>
  );
}
