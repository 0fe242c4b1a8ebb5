import { productEndpoints, shopEndpoints } from '@qamariya/contracts/catalog';
import { reviewEndpoints } from '@qamariya/contracts/reviews';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';

import { CartButton } from '~/entity/cart';
import { ProductGrid, useFavouriteIds, useProductMessages } from '~/entity/product';
import { ReviewList, useReviewMessages } from '~/entity/review';
import { useShopMessages } from '~/entity/shop';
import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { shareLink } from '~/shared/device';
import { QueryView } from '~/shared/query';
import { ChipGroup, EmptyState, IconButton, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ShopProfile } from './ShopProfile';

export function ShopPage(): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const reviewText = useReviewMessages();
  const shopText = useShopMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [section, setSection] = useState<'products' | 'reviews'>('products');
  const shopQuery = useEndpointQuery(shopEndpoints.get, { params: { id } });
  const products = useEndpointList(productEndpoints.list, { query: { shopId: id } });
  const reviews = useEndpointList(
    reviewEndpoints.listForShop,
    { params: { id } },
    { enabled: section === 'reviews' }
  );
  // Prefetches for `ProductGrid`.
  useFavouriteIds();

  const shop = shopQuery.data;
  if (!shop) {
    return (
      <Screen title="" width="wide">
        <QueryView query={shopQuery} />
      </Screen>
    );
  }

  const header = (
    <>
      <ShopProfile shop={shop} />
      <ChipGroup
        label={t('shopSections')}
        options={[
          { value: 'products', label: productText('products') },
          { value: 'reviews', label: `${reviewText('reviews')} · ${shop.ratingCount}` },
        ]}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <Screen
      title={shop.name}
      width="wide"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Share}
            label={productText('share')}
            onPress={() => shareLink(shop.name, `/shops/${id}`)}
          />
          <CartButton />
        </>
      }>
      {section === 'products' ? (
        <ProductGrid
          query={products}
          header={header}
          empty={<EmptyState title={shop.isOpen ? t('noProducts') : shopText('paused')} />}
        />
      ) : (
        <ReviewList query={reviews} header={header} showsProduct />
      )}
    </Screen>
  );
}
