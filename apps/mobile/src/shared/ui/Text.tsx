import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useIsRtl } from '~/shared/i18n';
import {
  FONT_FAMILIES,
  type FontWeight,
  FOREGROUND_COLORS,
  type ForegroundTone,
} from '~/shared/theme';

// Android clips text to its line box, and the dots of a final ي hang below the font's descent.
const EXTRA_LEADING = Platform.OS === 'android' ? 2 : 0;

const VARIANTS = {
  display: { fontSize: 36, lineHeight: 50, weight: 'bold', maxScale: 1.1 },
  title: { fontSize: 28, lineHeight: 45, weight: 'bold', maxScale: 1.2 },
  heading: { fontSize: 20, lineHeight: 32, weight: 'semibold', maxScale: 1.4 },
  label: { fontSize: 16, lineHeight: 24 + EXTRA_LEADING, weight: 'semibold', maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 24 + EXTRA_LEADING, weight: 'regular', maxScale: 1.6 },
  small: { fontSize: 14, lineHeight: 21 + EXTRA_LEADING, weight: 'regular', maxScale: 1.6 },
  caption: { fontSize: 12, lineHeight: 18 + EXTRA_LEADING, weight: 'regular', maxScale: 1.6 },
} as const;

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

export type TextVariant = keyof typeof VARIANTS;
type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  weight?: FontWeight;
  align?: Alignment;
  /** Keeps left-to-right order in Arabic, for codes and numbers. */
  ltr?: boolean;
}

/** With a fixed line height, a rounding error makes iOS shrink fitted text to its minimum size. */
export function getLineHeight(
  variant: TextVariant,
  adjustsFontSizeToFit = false
): number | undefined {
  return adjustsFontSizeToFit && Platform.OS === 'ios' ? undefined : VARIANTS[variant].lineHeight;
}

function resolveAlignment(align: Alignment, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  // Native text already swaps left and right in a right-to-left layout. The browser does not.
  const isSwapped = isRtl && Platform.OS === 'web';
  return (align === 'start') === isSwapped ? 'right' : 'left';
}

/** The only text component. Set size, colour and alignment by props, and layout by `className`. */
export function Text({
  variant = 'body',
  tone = 'ink',
  weight,
  align = 'start',
  ltr,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const isRtl = useIsRtl();
  const { fontSize, weight: defaultWeight, maxScale } = VARIANTS[variant];
  const direction = isRtl && !ltr ? 'rtl' : 'ltr';
  // Android ignores `writingDirection` and takes the direction from the first letter or mark.
  const needsDirectionMark = isRtl && Platform.OS === 'android';
  const textStyle: TextStyle = {
    fontSize,
    lineHeight: getLineHeight(variant, props.adjustsFontSizeToFit),
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    color: FOREGROUND_COLORS[tone],
    textAlign: resolveAlignment(align, isRtl),
    writingDirection: direction,
  };
  return (
    <NativeText maxFontSizeMultiplier={maxScale} style={[textStyle, style]} {...props}>
      {needsDirectionMark && DIRECTION_MARKS[direction]}
      {children}
    </NativeText>
  );
}

/** The style of a text input. Unlike text, an input never swaps left and right. */
export function useInputTextStyle({ ltr = false }: { ltr?: boolean } = {}): TextStyle {
  const isRtl = useIsRtl();
  return {
    fontSize: VARIANTS.body.fontSize,
    fontFamily: FONT_FAMILIES.regular,
    color: FOREGROUND_COLORS.ink,
    textAlign: isRtl ? 'right' : 'left',
    writingDirection: isRtl && !ltr ? 'rtl' : 'ltr',
    // The frame around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
}
