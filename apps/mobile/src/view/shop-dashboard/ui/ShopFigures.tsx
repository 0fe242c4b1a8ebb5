import type { Shop } from '@qamariya/contracts/catalog';
import { sumBy } from '@qamariya/contracts/money';
import type { ShopDashboard } from '@qamariya/contracts/orders';
import { getAdenDate } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { Amount, BarChart, Card, DetailRow, Divider, StatTile, Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { DebtCard } from './DebtCard';

export function ShopFigures({
  shop,
  dashboard,
}: {
  shop: Shop;
  dashboard: ShopDashboard;
}): ReactNode {
  const t = useMessages();
  const { formatDate, formatMoney } = useFormatters();
  const { earnings, refundedAmount, heldAmount, debt, productCount, lowStockCount } = dashboard;
  const earnedAmount = sumBy(earnings, (day) => day.amount);
  const today = getAdenDate(new Date());
  const tiles = [
    { label: t('products'), value: productCount, tone: 'ink', path: '/shop/products' },
    {
      label: t('lowStock'),
      value: lowStockCount,
      tone: lowStockCount > 0 ? 'amber' : 'ink',
      path: '/shop/products?filter=low_stock',
    },
    {
      label: t('rating'),
      value: shop.rating?.toFixed(1) ?? '–',
      tone: 'ink',
      path: '/shop/reviews',
    },
  ] as const;

  return (
    <View className="gap-2.5">
      <Card>
        <View>
          <Text variant="small" tone="muted">
            {t('earned', { days: earnings.length })}
          </Text>
          <Amount amount={earnedAmount} variant="title" />
        </View>
        <BarChart
          label={t('chart')}
          height={earnedAmount > 0 ? undefined : 8}
          bars={earnings.map(({ date, amount }) => ({
            label: date === today ? t('today') : formatDate(date, 'D MMM'),
            value: amount,
          }))}
        />
        <Divider />
        <DetailRow label={t('held')}>{formatMoney(heldAmount)}</DetailRow>
        {refundedAmount > 0 && (
          <DetailRow label={t('refunded')}>{formatMoney(refundedAmount)}</DetailRow>
        )}
      </Card>
      {debt > 0 && <DebtCard debt={debt} />}
      <View className="flex-row gap-2">
        {tiles.map(({ path, ...tile }) => (
          <Touchable key={path} className="flex-1 flex-row" onPress={() => router.push(path)}>
            <StatTile {...tile} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
