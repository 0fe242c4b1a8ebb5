import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  selected = false,
  disabled,
  role = 'button',
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      className={clsx('min-h-11 max-w-full justify-center rounded-full', disabled && 'opacity-40')}>
      <View
        className={clsx(
          'min-w-11 rounded-full px-3.5 py-2',
          selected ? 'bg-brand-900' : 'bg-ink-50'
        )}>
        <Text variant="small" weight="semibold" tone={selected ? 'white' : 'ink'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** `scroll` is one line that extends into the screen's gutters. */
  layout?: 'wrap' | 'center' | 'scroll';
}

/** A single choice among a few options. */
export function ChipGroup<const Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'flex-row gap-x-2',
        layout === 'scroll' ? 'px-5' : 'flex-wrap',
        layout === 'center' && 'justify-center'
      )}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={option.label}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (layout !== 'scroll') return chips;
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow">
        {chips}
      </ScrollView>
    </View>
  );
}
