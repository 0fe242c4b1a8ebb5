import type { Order } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addToCart } from '~/entity/cart';
import { useOrderUpdate } from '~/entity/order';
import { useFormatters } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Button, requestConfirmation } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function CancelButton({ order }: { order: Order }): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  const cancellation = useOrderUpdate();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancelQuestion'),
      message:
        order.payMethod === 'wallet'
          ? t('cancelRefund', { total: formatMoney(order.total) })
          : undefined,
      confirmLabel: t('cancel'),
      destructive: true,
    });
    if (isConfirmed)
      cancellation.mutate({ params: { id: order.id }, body: { status: 'cancelled' } });
  }

  return (
    <SubmitFooter
      label={t('cancel')}
      variant="danger"
      action={cancellation}
      onPress={confirmCancellation}
    />
  );
}

export function ClosedOrderActions({ order }: { order: Order }): ReactNode {
  const t = useMessages();

  /** The cart then shows any price or stock that has changed since. */
  function repeatOrder(): void {
    for (const line of order.items)
      addToCart({ ...line, shopId: order.shopId, shopName: order.shopName });
    router.push('/cart');
  }

  return (
    <View className="flex-row gap-2">
      {order.status === 'delivered' && (
        <Button
          label={t('review')}
          className="shrink grow"
          onPress={() => router.push(`/reviews/new?orderId=${order.id}`)}
        />
      )}
      <Button
        label={t('orderAgain')}
        variant="secondary"
        className="shrink grow"
        onPress={repeatOrder}
      />
    </View>
  );
}
