import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsRtl } from '~/shared/i18n';
import {
  BACKGROUND_CLASSES,
  FOREGROUND_COLORS,
  type ForegroundTone,
  type Tone,
} from '~/shared/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Import each from `lucide-react-native/icons/<name>`. The package index bundles all of them. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ForegroundTone;
  /** Flips an icon that points along the reading direction, such as a back arrow. */
  mirrored?: boolean;
  filled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  tone = 'ink',
  mirrored,
  filled,
}: IconProps): ReactNode {
  const isFlipped = useIsRtl() && mirrored;
  const color = FOREGROUND_COLORS[tone];
  return (
    <View aria-hidden style={isFlipped ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.9} />
    </View>
  );
}

/** An icon on a tinted circle. */
export function IconBadge({ tone = 'ink', ...props }: IconProps & { tone?: Tone }): ReactNode {
  return (
    <View
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        BACKGROUND_CLASSES[tone]
      )}>
      <Icon size={20} tone={tone} {...props} />
    </View>
  );
}

const BUTTON_BACKGROUNDS = {
  ...BACKGROUND_CLASSES,
  white: 'bg-white',
  accent: 'bg-amber-400',
  none: '',
};

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => unknown;
  background?: keyof typeof BUTTON_BACKGROUNDS;
  /** Shown in a red dot when above zero. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  background = 'ink',
  count = 0,
  disabled,
  ...props
}: IconButtonProps): ReactNode {
  const countLabel = count > 99 ? '99+' : count;
  return (
    <Touchable
      aria-label={count > 0 ? `${label} (${countLabel})` : label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        BUTTON_BACKGROUNDS[background],
        disabled && 'opacity-40'
      )}>
      <Icon size={20} {...props} />
      {count > 0 && (
        <View className="absolute -end-1.5 -top-1.5 min-w-[18px] rounded-full bg-ruby-600 px-1">
          <Text
            variant="caption"
            weight="semibold"
            tone="white"
            align="center"
            maxFontSizeMultiplier={1}>
            {countLabel}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
