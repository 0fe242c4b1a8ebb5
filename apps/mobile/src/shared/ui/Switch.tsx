import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx('h-11 justify-center rounded-full', disabled && 'opacity-40')}>
      <View
        className={clsx(
          'w-12 rounded-full p-[3px]',
          value ? 'items-end bg-brand-600' : 'items-start bg-ink-400'
        )}>
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}

export function SwitchRow({
  description,
  icon,
  ...props
}: SwitchProps & { description?: string; icon?: IconComponent }): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={props.label}
      subtitle={description}
      trailing={<Switch {...props} />}
    />
  );
}
