import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Icon, type IconComponent } from './Icon';
import { useCommonMessages } from './messages';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export function getFieldClassName({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): string {
  const restingBorder = isFocused ? 'border-brand-600' : 'border-ink-400';
  return clsx(
    'min-h-[52px] flex-row items-center gap-2 rounded-xl bg-white',
    isFocused ? 'border-2 px-[13px]' : 'border px-3.5',
    hasError ? 'border-ruby-600' : restingBorder
  );
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      {children}
      {error !== undefined && <ErrorText>{error}</ErrorText>}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface PickerButtonProps extends FieldFrameProps {
  valueLabel: string | undefined;
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerButton({
  valueLabel,
  icon = ChevronDown,
  onPress,
  ...frame
}: PickerButtonProps): ReactNode {
  const t = useCommonMessages();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${valueLabel ?? t('choose')}`}
        onPress={onPress}
        className={getFieldClassName({ hasError: frame.error !== undefined })}>
        <Text
          tone={valueLabel === undefined ? 'muted' : 'ink'}
          numberOfLines={1}
          className="flex-1">
          {valueLabel ?? t('choose')}
        </Text>
        <Icon icon={icon} size={20} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}
