import type { ShopSummary } from '@qamariya/contracts/catalog';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { ListRow, StarRating } from '~/shared/ui';

import { useShopMessages } from '../model/messages';

/** Opens the shop's page. */
export function ShopRow({ shop }: { shop: ShopSummary }): ReactNode {
  const t = useShopMessages();
  const language = useLanguage();
  const detail =
    shop.deliveredOrderCount > 0
      ? t('deliveredOrders', { count: shop.deliveredOrderCount })
      : GOVERNORATE_NAMES[shop.governorate][language];

  return (
    <ListRow
      icon={shop.logoRef ? undefined : Store}
      tone="amber"
      leading={<Photo id={shop.logoRef} className="h-11 w-11 rounded-full" />}
      title={shop.name}
      subtitle={`${t('verifiedTrader')} · ${detail}`}
      trailing={
        shop.rating === null ? undefined : (
          <StarRating rating={shop.rating} count={shop.ratingCount} />
        )
      }
      onPress={() => router.push(`/shops/${shop.id}`)}
    />
  );
}
