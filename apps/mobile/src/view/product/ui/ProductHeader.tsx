import type { Product } from '@qamariya/contracts/catalog';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CartButton } from '~/entity/cart';
import { FavouriteButton, useProductMessages } from '~/entity/product';
import { shareLink } from '~/shared/device';
import { goBack } from '~/shared/lib';
import { IconButton, useCommonMessages } from '~/shared/ui';

import { Gallery } from './Gallery';

/** The full-width gallery with the screen's controls on top. */
export function ProductHeader({ product }: { product: Product }): ReactNode {
  const productText = useProductMessages();
  const common = useCommonMessages();
  return (
    <View className="-mx-5">
      <Gallery photos={product.photos} />
      <View className="absolute end-5 start-5 top-3 flex-row justify-between">
        <IconButton
          icon={ArrowLeft}
          label={common('back')}
          background="white"
          mirrored
          onPress={() => goBack('/store')}
        />
        <View className="flex-row gap-2">
          <IconButton
            icon={Share}
            label={productText('share')}
            background="white"
            onPress={() => shareLink(product.title, `/products/${product.id}`)}
          />
          <FavouriteButton productId={product.id} />
          <CartButton background="white" />
        </View>
      </View>
    </View>
  );
}
