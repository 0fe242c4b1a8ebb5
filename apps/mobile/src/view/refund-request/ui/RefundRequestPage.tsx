import { isRefundOpen } from '@qamariya/contracts/refunds';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useOrderRefunds } from '~/entity/order';
import { goBack } from '~/shared/lib';
import { QueryView } from '~/shared/query';
import { EmptyState, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { RefundForm } from './RefundForm';

export function RefundRequestPage(): ReactNode {
  const t = useMessages();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const refunds = useOrderRefunds(orderId);
  const refundable = refunds.data?.refundable;
  const returnToOrder = (): void => goBack(`/orders/${orderId}`);

  if (refundable)
    return (
      <RefundForm
        orderId={orderId}
        lines={refundable.items}
        maxAmount={refundable.maxAmount}
        onSent={returnToOrder}
      />
    );
  return (
    <Screen title={t('title')}>
      <QueryView query={refunds}>
        {({ items }) => (
          <EmptyState
            title={items.some(isRefundOpen) ? t('alreadySent') : t('unavailableTitle')}
            message={items.some(isRefundOpen) ? undefined : t('unavailableHint')}
            action={{ label: t('viewOrder'), onPress: returnToOrder }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
