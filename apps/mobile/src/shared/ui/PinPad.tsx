import { PIN_MAX_LENGTH, PIN_MIN_LENGTH } from '@qamariya/contracts/identity';
import { normalizeDigits } from '@qamariya/contracts/text';
import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DirectionView } from './DirectionView';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { useControlMessages } from './messages';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHardwareKeys } from './useHardwareKeys';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_CLASS_NAME = 'h-[60px] w-[33.3%] items-center justify-center rounded-2xl';

interface PinPadProps {
  value: string;
  onChange: (pin: string) => void;
  /** Called by a hardware keyboard's Enter key. */
  onSubmit: () => unknown;
  error?: string;
  disabled?: boolean;
}

export function PinPad({ value, onChange, onSubmit, error, disabled }: PinPadProps): ReactNode {
  const t = useControlMessages();
  const isFocused = useIsFocused();
  const appendDigit = (digit: string): void => onChange((value + digit).slice(0, PIN_MAX_LENGTH));
  const deleteDigit = (): void => onChange(value.slice(0, -1));

  useHardwareKeys((key) => {
    if (disabled || !isFocused) return false;
    if (DIGITS.includes(normalizeDigits(key))) appendDigit(normalizeDigits(key));
    else if (key === 'Backspace') deleteDigit();
    else if (key === 'Enter' && value.length >= PIN_MIN_LENGTH) onSubmit();
    else return false;
    return true;
  });

  return (
    <DirectionView direction="ltr">
      <View
        accessible
        role="status"
        aria-label={t('digitsEntered', { length: value.length })}
        className="flex-row justify-center gap-3.5 py-2">
        {Array.from({ length: Math.max(PIN_MIN_LENGTH, value.length) }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-3.5 w-3.5 rounded-full',
              index < value.length ? 'bg-brand-600' : 'border-2 border-ink-400'
            )}
          />
        ))}
      </View>
      <View className="min-h-7 justify-center">
        {error !== undefined && <ErrorText align="center">{error}</ErrorText>}
      </View>
      <View className="flex-row flex-wrap justify-end">
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            disabled={disabled}
            onPress={() => appendDigit(digit)}
            className={KEY_CLASS_NAME}>
            <Text variant="title" weight="regular">
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('deleteDigit')}
          disabled={disabled}
          onPress={deleteDigit}
          className={KEY_CLASS_NAME}>
          <Icon icon={Delete} size={26} />
        </Touchable>
      </View>
    </DirectionView>
  );
}
