import type { PublicShop } from '@qamariya/contracts/catalog';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { isolateText } from '@qamariya/contracts/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShopMessages } from '~/entity/shop';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { StatTile, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function ShopProfile({ shop }: { shop: PublicShop }): ReactNode {
  const t = useMessages();
  const shopText = useShopMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Photo id={shop.logoRef} className="h-20 w-20 self-start rounded-3xl" />
        <View className="flex-1">
          <Text variant="small" weight="semibold" tone="brand">
            {shopText('verifiedTrader')} · {GOVERNORATE_NAMES[shop.governorate][language]}
          </Text>
          {shop.description !== '' && (
            <Text variant="small" tone="muted">
              {isolateText(shop.description, language)}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row gap-2">
        <StatTile label={t('shopRating')} value={shop.rating?.toFixed(1) ?? '–'} tone="amber" />
        <StatTile label={t('shopOrders')} value={shop.deliveredOrderCount} />
        <StatTile label={t('shopSince')} value={formatDate(shop.createdAt, 'YYYY')} />
      </View>
    </>
  );
}
