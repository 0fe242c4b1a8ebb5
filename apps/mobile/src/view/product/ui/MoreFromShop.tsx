import { type Product, productEndpoints } from '@qamariya/contracts/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ProductCard } from '~/entity/product';
import { useEndpointQuery } from '~/shared/api';
import { Section, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

const PRODUCT_COUNT = 5;

export function MoreFromShop({ product: { id, shopId } }: { product: Product }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { data } = useEndpointQuery(productEndpoints.list, {
    query: { shopId, availability: 'in_stock', sort: 'rating', limit: PRODUCT_COUNT },
  });
  const otherProducts = data?.items.filter((product) => product.id !== id) ?? [];
  if (otherProducts.length === 0) return null;

  return (
    <Section
      title={t('moreFromShop')}
      action={{ label: common('seeAll'), onPress: () => router.push(`/shops/${shopId}`) }}>
      <View className="-mx-5 pt-1">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow gap-3 px-5">
          {otherProducts.map((product) => (
            <View key={product.id} className="w-36">
              <ProductCard product={product} />
            </View>
          ))}
        </ScrollView>
      </View>
    </Section>
  );
}
