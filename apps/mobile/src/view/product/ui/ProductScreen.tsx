import type { Product } from '@qamariya/contracts/catalog';
import { isolateText } from '@qamariya/contracts/language';
import type { Review } from '@qamariya/contracts/reviews';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PreviousPrice, StockBadge } from '~/entity/product';
import { ReportButton, ReviewCard, useReviewMessages } from '~/entity/review';
import { ShopRow } from '~/entity/shop';
import { useLanguage } from '~/shared/i18n';
import { OfflineBanner } from '~/shared/query';
import {
  Amount,
  ChipGroup,
  Divider,
  ListRow,
  Screen,
  Section,
  StarRating,
  Text,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { DeliveryRow } from './DeliveryRow';
import { Gallery } from './Gallery';
import { MoreFromShop } from './MoreFromShop';
import { ProductHeader } from './ProductHeader';
import { PurchaseBar } from './PurchaseBar';

/** Less than the height of the gallery below the header, on the narrowest phone. */
const OPAQUE_HEADER_OFFSET = 220;

interface ProductScreenProps {
  product: Product;
  latestReviews: readonly Review[];
  /** When `product` was loaded, in epoch milliseconds. */
  updatedAt: number;
  onRefresh: () => Promise<unknown>;
}

export function ProductScreen({
  product,
  latestReviews,
  updatedAt,
  onRefresh,
}: ProductScreenProps): ReactNode {
  const t = useMessages();
  const reviewText = useReviewMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const [chosenOptionId, setChosenOptionId] = useState<string>();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const { options, previousPrice, rating } = product;
  const option =
    options.find(({ id }) => id === chosenOptionId) ??
    options.find(({ stock }) => stock > 0) ??
    options[0];
  const { price, stock } = option ?? product;
  const allReviewsAction = {
    label: common('seeAll'),
    onPress: () => router.push(`/products/${product.id}/reviews`),
  };

  return (
    <View className="flex-1">
      <ProductHeader product={product} isOpaque={isHeaderOpaque} />
      <Screen
        onRefresh={onRefresh}
        onScroll={(offsetY) => setIsHeaderOpaque(offsetY > OPAQUE_HEADER_OFFSET)}
        footer={<PurchaseBar product={product} option={option} />}>
        <View className="-mx-5">
          <Gallery photos={product.photos} />
        </View>
        <OfflineBanner updatedAt={updatedAt} />
        <View>
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {isolateText(product.title, language)}
            </Text>
            {rating !== null && <StarRating rating={rating} count={product.ratingCount} />}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Amount amount={price} variant="title" />
            {/* The earlier price belongs to the cheapest option. */}
            <View className="grow items-start">
              {previousPrice !== null && price === product.price && (
                <PreviousPrice price={previousPrice} />
              )}
            </View>
            <StockBadge stock={stock} />
          </View>
          {option && (
            <ChipGroup
              label={t('options')}
              options={options.map(({ id, name }) => ({
                value: id,
                label: isolateText(name, language),
              }))}
              value={option.id}
              onChange={setChosenOptionId}
            />
          )}
        </View>
        <Divider />
        <View className="-my-2">
          <ShopRow shop={product.shop} />
          <DeliveryRow origin={product.shop.governorate} />
          <ListRow
            icon={ShieldCheck}
            tone="brand"
            title={t('payment')}
            subtitle={t('paymentHint')}
          />
        </View>
        <Divider />
        {product.description !== '' && (
          <Section title={t('description')}>
            <Text tone="muted">{isolateText(product.description, language)}</Text>
          </Section>
        )}
        <Section
          title={reviewText('reviews')}
          action={product.ratingCount > latestReviews.length ? allReviewsAction : undefined}>
          <View className="gap-3">
            {rating === null && <Text tone="muted">{reviewText('noReviews')}</Text>}
            {latestReviews.map((review) => (
              <ReviewCard key={review.id} review={review} />
            ))}
          </View>
        </Section>
        <MoreFromShop product={product} />
        <ReportButton target="product" targetId={product.id} />
      </Screen>
    </View>
  );
}
