import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface RadioCardProps extends ComponentProps<typeof ListRow> {
  selected: boolean;
  disabled?: boolean;
}

/** One option of a `radiogroup` whose options need more than a label. */
export function RadioCard({
  selected,
  disabled,
  trailing,
  onPress,
  ...row
}: RadioCardProps): ReactNode {
  const markerClass = selected ? 'border-[7px] border-brand-600' : 'border-2 border-ink-400';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'rounded-2xl border-2 px-3 py-1',
        selected ? 'border-brand-600' : 'border-ink-100',
        disabled && 'bg-ink-50'
      )}>
      <ListRow
        {...row}
        trailing={
          <>
            {trailing}
            {!disabled && <View className={clsx('h-6 w-6 rounded-full', markerClass)} />}
          </>
        }
      />
    </Touchable>
  );
}
