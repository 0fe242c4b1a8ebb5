import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { FOREGROUND_COLORS } from '~/shared/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-brand-600', tone: 'white' },
  secondary: { background: 'bg-brand-50', tone: 'brand' },
  neutral: { background: 'bg-ink-50', tone: 'ink' },
  danger: { background: 'bg-ruby-50', tone: 'ruby' },
  text: { background: '', tone: 'brand' },
  dangerText: { background: '', tone: 'ruby' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** 44 points high instead of 52, for a button inside a card. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and disables the button. */
  loading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  loading,
  className,
}: ButtonProps): ReactNode {
  const tone = disabled ? 'muted' : VARIANTS[variant].tone;
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
        compact ? 'min-h-11' : 'min-h-[52px]',
        disabled && variant !== 'text' ? 'bg-ink-100' : VARIANTS[variant].background,
        className
      )}>
      {loading && <ActivityIndicator aria-hidden color={FOREGROUND_COLORS[tone]} />}
      {!loading && icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
