import { clsx } from 'clsx';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { useIsRtl } from '~/shared/i18n';
import { FOREGROUND_COLORS } from '~/shared/theme';

import { FieldFrame, type FieldFrameProps, getFieldClassName } from './FieldFrame';
import { getKeypadProps } from './keypad';
import { Text, useInputTextStyle } from './Text';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  inputRef?: Ref<TextInput>;
  /** A unit or a control at the end of the field. */
  trailing?: ReactNode;
  leading?: ReactNode;
  onBlur?: () => void;
}

const LTR_INPUT_MODES: TextInputProps['inputMode'][] = [
  'tel',
  'numeric',
  'decimal',
  'url',
  'email',
];

export function TextField({
  label,
  hint,
  error,
  inputRef,
  inputMode,
  leading,
  trailing,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const textStyle = useInputTextStyle({ ltr: LTR_INPUT_MODES.includes(inputMode) });
  const ownRef = useRef<TextInput>(null);
  useImperativeHandle(inputRef, () => ownRef.current as TextInput, []);
  // On Android, a right-aligned input takes a drag for itself, so the form would not scroll.
  const needsTouchOverlay = useIsRtl() && Platform.OS === 'android' && !isFocused;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className={getFieldClassName({ hasError: error !== undefined, isFocused })}>
        {leading}
        <View className="min-w-0 flex-1 flex-row">
          <TextInput
            ref={ownRef}
            aria-label={label}
            placeholderTextColor={FOREGROUND_COLORS.muted}
            maxFontSizeMultiplier={1.6}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            className={clsx('min-w-0 flex-1 py-3', props.multiline && 'min-h-24 align-top')}
            style={[textStyle, style]}
            {...getKeypadProps(inputMode)}
            {...props}
          />
          {needsTouchOverlay && (
            <Pressable
              aria-hidden
              focusable={false}
              onPress={() => ownRef.current?.focus()}
              className="absolute inset-0"
            />
          )}
        </View>
        {typeof trailing === 'string' ? (
          <Text variant="small" tone="muted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}
