import { clsx } from 'clsx';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { BACKGROUND_CLASSES, type Tone } from '~/shared/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'ink',
  icon = Info,
  trailing,
}: BannerProps): ReactNode {
  const textTone = tone === 'ink' ? 'muted' : tone;
  const isError = tone === 'ruby';
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      className={clsx(
        'flex-row items-center gap-3 rounded-xl px-3.5 py-2.5',
        BACKGROUND_CLASSES[tone]
      )}>
      <Icon icon={icon} size={18} tone={textTone} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text
          variant="small"
          tone={textTone}
          weight={title || tone === 'ink' ? 'regular' : 'semibold'}>
          {message}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
