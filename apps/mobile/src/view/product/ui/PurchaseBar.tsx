import type { Product, ProductOption } from '@qamariya/contracts/catalog';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { addToCart, QuantityStepper, useCartQuantity } from '~/entity/cart';
import { useProductMessages } from '~/entity/product';
import { useShopMessages } from '~/entity/shop';
import { Banner, Button, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function PurchaseBar({
  product,
  option,
}: {
  product: Product;
  option: ProductOption | undefined;
}): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const shopText = useShopMessages();
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const { price, stock } = option ?? product;
  const lineKey = { productId: product.id, optionId: option?.id ?? null };
  const cartQuantity = useCartQuantity(lineKey);
  const availableQuantity = stock - cartQuantity;
  const qty = Math.min(chosenQuantity, availableQuantity);

  function handleAdd(): void {
    addToCart({
      ...lineKey,
      qty,
      price,
      title: product.title,
      optionName: option?.name ?? null,
      photo: product.photos[0] ?? null,
      shopId: product.shopId,
      shopName: product.shop.name,
    });
    setChosenQuantity(1);
  }

  if (!product.shop.isOpen) return <Banner tone="amber" message={shopText('paused')} />;
  if (stock === 0) return <Button label={productText('outOfStock')} disabled onPress={handleAdd} />;
  return (
    <>
      {cartQuantity > 0 && (
        <View className="flex-row items-center gap-3">
          <Text
            variant="small"
            weight="semibold"
            tone="brand"
            aria-live="polite"
            className="flex-1">
            {t('inCart', { quantity: cartQuantity })}
          </Text>
          <Button
            label={t('viewCart')}
            variant={availableQuantity > 0 ? 'secondary' : 'primary'}
            compact
            onPress={() => router.push('/cart')}
          />
        </View>
      )}
      {availableQuantity > 0 && (
        <View className="flex-row gap-3">
          <QuantityStepper value={qty} max={availableQuantity} onChange={setChosenQuantity} />
          <Button label={t('addToCart')} className="flex-1" onPress={handleAdd} />
        </View>
      )}
    </>
  );
}
