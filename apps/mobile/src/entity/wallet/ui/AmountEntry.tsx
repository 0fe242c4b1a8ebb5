import {
  type Currency,
  CURRENCY_SYMBOLS,
  formatAmount,
  parseAmount,
} from '@qamariya/contracts/money';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { CurrencyChips } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { colors, FONT_FAMILIES } from '~/shared/theme';
import { ErrorText, getKeypadProps, Text, useCommonMessages, useInputTextStyle } from '~/shared/ui';

import { useBalance, useWallets } from '../api/useWallets';
import { useMessages } from '../model/messages';

/** The width of a bold digit as a share of the font size. The input is as wide as its text. */
const DIGIT_WIDTH_RATIO = 0.62;
const LONG_TEXT_LENGTH = 7;

interface AmountEntryProps {
  /** The text as typed. Read it with `parseAmount`. */
  value: string;
  onChange: (text: string) => void;
  currency: Currency;
  /** When set, the user can choose the currency. */
  onCurrencyChange?: (currency: Currency) => void;
  /** Set to false when the amount is not paid from the user's own wallet. */
  showsBalance?: boolean;
  /** Runs when the user types. Unlike `onChange`, it does not run when the text is reformatted. */
  onEdit?: () => void;
  onSubmit?: () => unknown;
}

/** `0.` is not an amount, but more typing can make it one. */
function isZeroPrefix(text: string): boolean {
  return /^[0.٠٫]*$/.test(text);
}

/** The large amount input of a paying step, with the balance and any parse error below it. */
export function AmountEntry({
  value,
  onChange,
  currency,
  onCurrencyChange,
  showsBalance = true,
  onEdit,
  onSubmit,
}: AmountEntryProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const textStyle = useInputTextStyle({ ltr: true });
  const balance = useBalance(currency);
  const balanceFallback = useWallets().isError && showsBalance ? t('balanceFailed') : ' ';
  const { value: amount, error } = parseAmount(value, currency);
  const isOverBalance = (amount ?? 0) > (balance ?? 0);
  const fontSize = value.length > LONG_TEXT_LENGTH ? 32 : 48;
  const width = Math.max(value.length, 1) * fontSize * DIGIT_WIDTH_RATIO + 16;

  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-baseline justify-center">
        <TextInput
          aria-label={common('amount')}
          autoFocus
          {...getKeypadProps('decimal')}
          allowFontScaling={false}
          placeholder="0"
          placeholderTextColor={colors.ink[400]}
          value={value}
          onChange={onEdit}
          onChangeText={onChange}
          onBlur={() => amount !== undefined && onChange(formatAmount(amount, currency))}
          onSubmitEditing={() => onSubmit?.()}
          className="h-[72px] min-w-0 shrink p-0"
          style={[
            textStyle,
            { fontSize, width, fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
          ]}
        />
        <Text variant="heading" tone="muted">
          {CURRENCY_SYMBOLS[currency][language]}
        </Text>
      </View>
      {error && !isZeroPrefix(value) ? (
        <ErrorText align="center">{error[language]}</ErrorText>
      ) : (
        <Text variant="small" tone={isOverBalance ? 'amber' : 'muted'} align="center">
          {balance === undefined || !showsBalance
            ? balanceFallback
            : t(isOverBalance ? 'overBalance' : 'balance', {
                amount: formatMoney(balance, currency),
              })}
        </Text>
      )}
      {onCurrencyChange && (
        <View className="mt-2">
          <CurrencyChips layout="center" value={currency} onChange={onCurrencyChange} />
        </View>
      )}
    </View>
  );
}
