import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsCartRestored } from '~/entity/cart';
import { useOrderMessages } from '~/entity/order';
import { EmptyState, SkeletonRows } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function EmptyCart(): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  if (!useIsCartRestored()) return <SkeletonRows />;
  return (
    <EmptyState
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: orderText('browse'), onPress: () => router.dismissTo('/store') }}
    />
  );
}
