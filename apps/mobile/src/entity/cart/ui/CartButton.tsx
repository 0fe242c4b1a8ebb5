import { sumBy } from '@qamariya/contracts/money';
import { router } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';

import { IconButton } from '~/shared/ui';

import { useCartLines } from '../model/cartStore';
import { useMessages } from '../model/messages';

/** Opens the cart and shows how many units it holds. */
export function CartButton({ background }: { background?: 'ink' | 'white' }): ReactNode {
  const t = useMessages();
  const unitCount = sumBy(useCartLines(), (line) => line.qty);
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('cart')}
      count={unitCount}
      background={background}
      onPress={() => router.push('/cart')}
    />
  );
}
