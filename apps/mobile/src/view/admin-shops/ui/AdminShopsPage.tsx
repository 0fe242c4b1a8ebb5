import { type Shop, shopQueue } from '@qamariya/contracts/catalog';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { isolateText } from '@qamariya/contracts/language';
import { formatPhone } from '@qamariya/contracts/text';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShopMessages } from '~/entity/shop';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { Button, Card, DetailRow, StarRating, Text, useCommonMessages } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';
import { SuspensionControls } from './SuspensionControls';

function ShopDetails({ shop }: { shop: Shop }): ReactNode {
  const t = useMessages();
  const shopText = useShopMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatList } = useFormatters();

  return (
    <>
      <View className="flex-row items-center gap-4">
        <Photo id={shop.logoRef} className="h-24 w-24 rounded-3xl" />
        <Text className="flex-1">
          {isolateText(shop.description, language) || t('noDescription')}
        </Text>
      </View>
      <Card>
        <DetailRow label={shopText('pickupAddress')}>
          {formatList([
            isolateText(formatList([shop.district, shop.landmark]), language),
            GOVERNORATE_NAMES[shop.governorate][language],
          ])}
        </DetailRow>
        {shop.phone !== '' && (
          <DetailRow label={common('phone')}>{formatPhone(shop.phone)}</DetailRow>
        )}
        {shop.deliveredOrderCount > 0 && (
          <DetailRow label={t('deliveredOrders')}>{String(shop.deliveredOrderCount)}</DetailRow>
        )}
        {shop.rating !== null && (
          <DetailRow label={t('rating')}>
            <StarRating rating={shop.rating} count={shop.ratingCount} />
          </DetailRow>
        )}
      </Card>
      {shop.status === 'approved' && (
        <Button
          label={shopText('viewInStore')}
          variant="neutral"
          onPress={() => router.push(`/shops/${shop.id}`)}
        />
      )}
      <SuspensionControls shop={shop} />
    </>
  );
}

export function AdminShopsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={shopQueue}
      icon={Store}
      decidedLabel={t('shopList')}
      searchLabel={t('search')}
      renderDetails={({ details }) => <ShopDetails shop={details} />}
    />
  );
}
