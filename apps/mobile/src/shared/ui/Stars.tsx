import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '~/shared/theme';

import { useControlMessages } from './messages';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

function RatingStar({ size, filled }: { size: number; filled: boolean }): ReactNode {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={filled ? colors.amber[400] : colors.ink[400]}
      fill={filled ? colors.amber[400] : 'none'}
    />
  );
}

/** An average rating, optionally with the number of ratings. */
export function StarRating({ rating, count }: { rating: number; count?: number }): ReactNode {
  const t = useControlMessages();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating', { rating: rating.toFixed(1) })}
      className="flex-row items-center gap-1">
      <Star size={14} color={colors.amber[400]} fill={colors.amber[400]} />
      <Text variant="caption" weight="semibold">
        {count === undefined ? rating.toFixed(1) : `${rating.toFixed(1)} (${count})`}
      </Text>
    </View>
  );
}

/** One review's rating as five stars. */
export function StarRow({ rating }: { rating: number }): ReactNode {
  const t = useControlMessages();
  return (
    <View accessible role="img" aria-label={t('rating', { rating })} className="flex-row gap-0.5">
      {RATINGS.map((position) => (
        <RatingStar key={position} size={16} filled={position <= rating} />
      ))}
    </View>
  );
}

export function StarInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (rating: number) => void;
}): ReactNode {
  const t = useControlMessages();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center">
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={t('rating', { rating })}
          onPress={() => onChange(rating)}
          className="h-12 w-12 items-center justify-center">
          <RatingStar size={32} filled={rating <= value} />
        </Touchable>
      ))}
    </View>
  );
}
