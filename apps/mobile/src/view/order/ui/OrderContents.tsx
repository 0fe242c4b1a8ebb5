import { isolateText } from '@qamariya/contracts/language';
import { getLineKey, isOrderOpen, type Order } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCoverageMessages } from '~/entity/coverage';
import { OrderLineRow, OrderTotals, SaleRows, useOrderMessages } from '~/entity/order';
import { callPhone } from '~/shared/device';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Banner, Card, DetailRow, Divider, IconButton, ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

function ShopRow({ order }: { order: Order }): ReactNode {
  const coverageText = useCoverageMessages();
  return (
    <ListRow
      icon={Store}
      tone="amber"
      title={order.shopName}
      subtitle={isOrderOpen(order) ? coverageText('usualDays', { count: order.usualDays }) : null}
      onPress={() => router.push(`/shops/${order.shopId}`)}
    />
  );
}

function BuyerRow({ order }: { order: Order }): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const { address } = order;

  return (
    <ListRow
      icon={UserRound}
      title={order.buyerName}
      subtitle={orderText('buyer')}
      trailing={
        address && (
          <IconButton
            icon={Phone}
            label={t('callBuyer')}
            tone="brand"
            background="brand"
            onPress={() => callPhone(address.phone)}
          />
        )
      }
    />
  );
}

export function OrderContents({ order }: { order: Order }): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { viewer, status, payMethod, total, codCollected } = order;

  function getTotalLabel(): string | undefined {
    if (status === 'cancelled') return undefined;
    if (codCollected === total) return t('paidInCash');
    const isHeld = payMethod === 'wallet' && viewer === 'buyer' && isOrderOpen(order);
    return isHeld ? t('held') : orderText(payMethod);
  }

  return (
    <>
      <Card className="pt-2">
        <View className="gap-1">
          {(viewer === 'buyer' || viewer === 'operator') && <ShopRow order={order} />}
          {viewer !== 'buyer' && <BuyerRow order={order} />}
          <Divider />
          {order.items.map((line) => (
            <OrderLineRow
              key={getLineKey(line)}
              line={line}
              onPress={() => router.push(`/products/${line.productId}`)}
            />
          ))}
        </View>
        {order.note !== '' && (
          <Banner
            icon={MessageSquareText}
            title={t('note')}
            message={isolateText(order.note, language)}
          />
        )}
        <OrderTotals total={total} deliveryFee={order.deliveryFee} totalLabel={getTotalLabel()} />
        {codCollected !== null && codCollected !== total && (
          <DetailRow label={orderText('cashCollected')}>{formatMoney(codCollected)}</DetailRow>
        )}
      </Card>
      {order.sale && status !== 'cancelled' && (
        <Card tone="ink">
          <SaleRows order={order} />
        </Card>
      )}
    </>
  );
}
