import { MAX_LINE_QUANTITY } from '@qamariya/contracts/orders';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface QuantityStepperProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Names the group for screen readers when a screen has several steppers. */
  label?: string;
}

export function QuantityStepper({
  value,
  onChange,
  min = 1,
  max = MAX_LINE_QUANTITY,
  label,
}: QuantityStepperProps): ReactNode {
  const t = useMessages();
  return (
    <View
      role="group"
      aria-label={label ?? t('quantity')}
      className="flex-row items-center rounded-xl bg-ink-50">
      <IconButton
        icon={Minus}
        label={t('decrease')}
        background="none"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" align="center" aria-live="polite" className="min-w-6">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase')}
        background="none"
        disabled={value >= Math.min(max, MAX_LINE_QUANTITY)}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
