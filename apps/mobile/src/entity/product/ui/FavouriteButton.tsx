import { clsx } from 'clsx';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSignedInAction } from '~/shared/lib';
import { Icon, Touchable } from '~/shared/ui';

import { useFavourite } from '../api/useFavourite';
import { useProductMessages } from '../model/messages';

/** `compact` draws a smaller circle inside the same touch target. */
export function FavouriteButton({
  productId,
  compact,
}: {
  productId: string;
  compact?: boolean;
}): ReactNode {
  const t = useProductMessages();
  const { isFavourite, toggleFavourite } = useFavourite(productId);
  const handlePress = useSignedInAction(toggleFavourite);

  return (
    <Touchable
      aria-label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={handlePress}
      className={clsx('h-11 w-11 rounded-full', compact && 'p-1.5')}>
      <View className="flex-1 items-center justify-center rounded-full bg-white">
        <Icon
          icon={Heart}
          size={compact ? 16 : 20}
          tone={isFavourite ? 'ruby' : 'ink'}
          filled={isFavourite}
        />
      </View>
    </Touchable>
  );
}
