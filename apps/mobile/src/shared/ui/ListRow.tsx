import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '~/shared/theme';

import { Icon, IconBadge, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon, for example with a photo. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  selected,
  onPress,
}: ListRowProps): ReactNode {
  const className = clsx(
    '-mx-2 min-h-14 flex-row items-center gap-3 rounded-2xl p-2',
    selected && 'bg-brand-50'
  );
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={selected ? 'brand' : tone} /> : leading}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={20} tone="muted" mirrored />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={className}>
      {content}
    </Touchable>
  );
}
