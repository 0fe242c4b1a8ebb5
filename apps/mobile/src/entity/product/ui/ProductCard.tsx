import type { ProductSummary } from '@qamariya/contracts/catalog';
import { isolateLtr, isolateText } from '@qamariya/contracts/language';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { Amount, StarRating, Text, Touchable } from '~/shared/ui';

import { useProductMessages } from '../model/messages';
import { FavouriteButton } from './FavouriteButton';

function PhotoTag({
  product: { stock, price, previousPrice },
}: {
  product: ProductSummary;
}): ReactNode {
  const t = useProductMessages();
  const discountPercent = previousPrice
    ? Math.floor(((previousPrice - price) * 100) / previousPrice)
    : 0;
  if (stock > 0 && discountPercent === 0) return null;

  return (
    <View
      className={clsx(
        'absolute start-2 top-2.5 rounded-full px-2 py-0.5',
        stock === 0 ? 'bg-ink-900' : 'bg-ruby-600'
      )}>
      <Text variant="caption" weight="semibold" tone="white" maxFontSizeMultiplier={1}>
        {stock === 0
          ? t('outOfStock')
          : t('discount', { percent: isolateLtr(`${discountPercent}%`) })}
      </Text>
    </View>
  );
}

export function ProductCard({ product }: { product: ProductSummary }): ReactNode {
  const t = useProductMessages();
  const language = useLanguage();
  return (
    <View className="pb-4">
      <Touchable onPress={() => router.push(`/products/${product.id}`)}>
        <Photo id={product.photos[0]} className="mb-1.5 aspect-square w-full rounded-2xl" />
        <Text variant="small" numberOfLines={2}>
          {isolateText(product.title, language)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            {product.hasPriceRange && (
              <Text variant="caption" tone="muted">
                {t('priceFrom')}
              </Text>
            )}
            <Amount amount={product.price} weight="bold" />
          </View>
          {product.rating !== null && <StarRating rating={product.rating} />}
        </View>
        <PhotoTag product={product} />
      </Touchable>
      <View className="absolute end-0 top-0">
        <FavouriteButton productId={product.id} compact />
      </View>
    </View>
  );
}
