import type { Product } from '@qamariya/contracts/catalog';
import { clsx } from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CartButton } from '~/entity/cart';
import { FavouriteButton, useProductMessages } from '~/entity/product';
import { shareLink } from '~/shared/device';
import { goBack } from '~/shared/lib';
import { IconButton, useCommonMessages } from '~/shared/ui';

interface ProductHeaderProps {
  product: Product;
  /** Set once text, rather than the gallery, scrolls below the controls. */
  isOpaque: boolean;
}

/** The screen's controls, fixed above the scrolling content. */
export function ProductHeader({ product, isOpaque }: ProductHeaderProps): ReactNode {
  const productText = useProductMessages();
  const common = useCommonMessages();
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      className={clsx(
        'absolute z-10 w-full max-w-[480px] flex-row justify-between self-center px-5 py-3',
        isOpaque && 'border-b border-ink-100 bg-white'
      )}
      style={{ top: insets.top }}>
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
  );
}
