import { normalizeDigits } from '@qamariya/contracts/text';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { colors, FONT_FAMILIES } from '~/shared/theme';
import { DirectionView } from '~/shared/ui';

const styles = StyleSheet.create({
  row: { gap: 8, justifyContent: 'center' },
  cell: {
    flex: 1,
    minWidth: 0,
    maxWidth: 64,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.ink[900],
    fontFamily: FONT_FAMILIES.semibold,
    fontWeight: 'normal',
    fontSize: 24,
  },
});

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
}

/** Applies the new text of the focused cell, which holds the last digit of `code`. */
function applyCellText(code: string, cellText: string, length: number): string {
  const digits = normalizeDigits(cellText).replace(/\D/g, '');
  if (cellText === '') return code.slice(0, -1);
  if (digits.length >= length) return digits.slice(-length);
  const addedDigits = cellText.length > 1 ? digits.replace(code.slice(-1), '') : digits;
  return (code + addedDigits).slice(0, length);
}

/** One cell per digit. The library's handlers are replaced: they refuse Arabic digits and paste. */
export function CodeInput({ label, length, value, onChange }: CodeInputProps): ReactNode {
  const input = useRef<OtpTextInput>(null);
  useEffect(() => {
    if (value === '') input.current?.clear();
    else input.current?.setValue(value);
  }, [value]);

  return (
    <DirectionView direction="ltr">
      <OtpTextInput
        ref={input}
        aria-label={label}
        inputCount={length}
        maxLength={undefined}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        allowFontScaling={false}
        onChangeText={(cellText) => onChange(applyCellText(value, cellText, length))}
        onKeyPress={undefined}
        tintColor={colors.brand[600]}
        offTintColor={colors.ink[300]}
        containerStyle={styles.row}
        textInputStyle={styles.cell}
      />
    </DirectionView>
  );
}
