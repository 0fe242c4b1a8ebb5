import { isolateText, type Language } from '@qamariya/contracts/language';
import type { Order, OrderLine, OrderStatus } from '@qamariya/contracts/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import type { Tone } from '~/shared/theme';
import { Amount, Badge, Card, Text, Touchable } from '~/shared/ui';

import { cacheOrder } from '../api/orders';
import { useOrderMessages } from '../model/messages';
import { TraderActions } from './TraderActions';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'amber',
  accepted: 'sky',
  ready: 'sky',
  picked_up: 'sky',
  delivered: 'brand',
  cancelled: 'ink',
};

function describeLine({ title, optionName, qty }: OrderLine, language: Language): string {
  const name = isolateText(optionName ? `${title} (${optionName})` : title, language);
  return qty > 1 ? `${qty} × ${name}` : name;
}

interface OrderCardProps {
  order: Order;
  /** The `dataUpdatedAt` of the list. */
  updatedAt: number;
  children?: ReactNode;
}

/** An order in a list. A trader can answer it in place. */
export function OrderCard({ order, updatedAt, children }: OrderCardProps): ReactNode {
  const t = useOrderMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const [firstLine, ...otherLines] = order.items;
  const isTrader = order.viewer === 'trader';
  const hasTraderActions = isTrader && order.actions.length > 0;
  const detail = isTrader ? t(order.payMethod) : isolateText(order.shopName, language);

  function openOrder(): void {
    cacheOrder(order, updatedAt);
    router.push(`/orders/${order.id}`);
  }

  return (
    <Card>
      <Touchable onPress={openOrder} className="gap-2">
        <View className="flex-row items-center gap-3">
          <Photo id={firstLine?.photo} className="h-12 w-12 rounded-xl" />
          <View className="flex-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="label">{t('order', { number: order.number })}</Text>
              <Amount amount={order.total} />
            </View>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {firstLine &&
                t('moreLines', {
                  title: describeLine(firstLine, language),
                  count: otherLines.length,
                })}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="flex-1">
            {detail} · {formatRecent(order.createdAt)}
          </Text>
          {!hasTraderActions && <Badge label={t(order.status)} tone={STATUS_TONES[order.status]} />}
        </View>
      </Touchable>
      {/* The key resets the buttons' state when a list recycles the card. */}
      {hasTraderActions && <TraderActions key={order.id} order={order} compact />}
      {children}
    </Card>
  );
}
