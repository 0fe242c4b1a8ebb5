import { sumBy } from '@qamariya/contracts/money';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { removeSubmittedLines, useIsCartRestored } from '~/entity/cart';
import { getCheckoutInput, OrderCard, useOrderMessages } from '~/entity/order';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Button, Icon, Screen, Text } from '~/shared/ui';

import { leaveCheckout } from '../model/leaveCheckout';
import { useMessages } from '../model/messages';

export function OrderPlacedPage(): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const { formatMoney } = useFormatters();
  const { id, submissionId } = useLocalSearchParams<{ id: string; submissionId: string }>();
  const checkout = useEndpointQuery(orderEndpoints.list, getCheckoutInput(id));
  const isCartRestored = useIsCartRestored();

  useEffect(() => {
    if (isCartRestored) removeSubmittedLines(submissionId);
  }, [isCartRestored, submissionId]);

  if (!checkout.data)
    return (
      <Screen title={t('checkout')}>
        <QueryView query={checkout} />
      </Screen>
    );
  const orders = checkout.data.items;
  const [firstOrder] = orders;
  if (!firstOrder || orders.some((order) => order.status === 'cancelled'))
    return <Redirect href="/orders" />;

  const total = formatMoney(sumBy(orders, (order) => order.total));
  return (
    <Screen
      tinted
      footer={
        <>
          {orders.length === 1 ? (
            <Button
              label={t('trackOrder')}
              onPress={() => leaveCheckout(`/orders/${firstOrder.id}`)}
            />
          ) : (
            <Button label={orderText('myOrders')} onPress={() => leaveCheckout('/orders')} />
          )}
          <Button
            label={t('continueShopping')}
            variant="text"
            compact
            onPress={() => router.dismissTo('/store')}
          />
        </>
      }>
      <View className="items-center gap-2 pb-2 pt-14">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-brand-600">
          <Icon icon={Check} size={40} tone="white" />
        </View>
        <Text role="heading" variant="title" align="center">
          {t('placed', { count: orders.length })}
        </Text>
        <Text tone="muted" align="center">
          {t(firstOrder.payMethod === 'wallet' ? 'walletPlacedHint' : 'cashPlacedHint', { total })}
        </Text>
      </View>
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} updatedAt={checkout.dataUpdatedAt} />
      ))}
    </Screen>
  );
}
