import { normalizeDigits } from '@qamariya/contracts/text';
import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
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

/** A whole code that is pasted or filled in replaces `previousCode`. */
function parseCode(text: string, previousCode: string, length: number): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isPasted = digits.length - previousCode.length >= length;
  return isPasted ? digits.slice(-length) : digits.slice(0, length);
}

/**
 * One invisible field takes the input and the cells only display it. With a field per cell, a slow
 * phone loses or repeats the digits that are typed while the focus moves.
 */
export function CodeInput({ label, length, value, onChange }: CodeInputProps): ReactNode {
  const activeIndex = Math.min(value.length, length - 1);
  const borderColors = Array.from({ length }, (_, index) =>
    index === activeIndex ? colors.brand[600] : colors.ink[300]
  );
  // react-native-web restores the empty field's caret in an effect, which can run after the first key.
  const selection = useMemo(
    () => (Platform.OS === 'web' ? { start: value.length, end: value.length } : undefined),
    [value]
  );

  return (
    <DirectionView direction="ltr">
      <View aria-hidden>
        <OtpTextInput
          key={value}
          defaultValue={value}
          inputCount={length}
          disabled
          tabIndex={-1}
          allowFontScaling={false}
          tintColor={borderColors}
          offTintColor={borderColors}
          containerStyle={styles.row}
          textInputStyle={styles.cell}
        />
      </View>
      <TextInput
        aria-label={label}
        value={value}
        selection={selection}
        onChangeText={(text) => onChange(parseCode(text, value, length))}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        // iOS sends no touch to a fully transparent view. The text is tiny, so that a tap puts the
        // caret after it. Safari zooms in on tiny text, so a browser moves it aside instead.
        className="absolute inset-0 text-[1px] text-white opacity-[0.02] web:-indent-96 web:text-[16px] web:outline-none"
      />
    </DirectionView>
  );
}
