import { getLocales } from 'expo-localization';
import { Platform, type TextInputProps } from 'react-native';

type KeypadProps = Pick<TextInputProps, 'inputMode' | 'keyboardType'>;

/** Amounts take a decimal point, but the decimal keypad of iOS has only the region's separator. */
export function getKeypadProps(inputMode: KeypadProps['inputMode']): KeypadProps {
  const lacksPoint =
    inputMode === 'decimal' && Platform.OS === 'ios' && getLocales()[0].decimalSeparator === ',';
  return lacksPoint ? { keyboardType: 'numbers-and-punctuation' } : { inputMode };
}
