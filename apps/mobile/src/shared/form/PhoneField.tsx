import { isolateLtr } from '@qamariya/contracts/language';
import { normalizeDigits, parsePhone } from '@qamariya/contracts/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { useIsRtl } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import {
  Icon,
  Text,
  TextField,
  type TextFieldProps,
  Touchable,
  useCommonMessages,
} from '~/shared/ui';

import { useCountries } from './CountryField';
import { useMessages } from './messages';
import { OptionSheet } from './SelectField';

const YEMEN_PREFIX = '+967';

interface PhoneFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'onChange'> {
  label?: string;
  /** The number with its country code, as `phoneSchema` reads it. */
  value: string;
  onChange: (value: string) => void;
  defaultPrefix?: string;
}

/** A number that is typed or pasted with a country code of its own keeps that code. */
function joinNumber(prefix: string, typedText: string): string {
  const digits = normalizeDigits(typedText).trim();
  if (digits === '' || /^(\+|00)/.test(digits)) return digits;
  return (digits.startsWith(prefix.slice(1)) && parsePhone(`+${digits}`)) || prefix + typedText;
}

export function PhoneField({
  label,
  value,
  onChange,
  defaultPrefix = YEMEN_PREFIX,
  ...props
}: PhoneFieldProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const isRtl = useIsRtl();
  const [prefix, setPrefix] = useState(defaultPrefix);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countries = useCountries({ enabled: isPickerOpen });

  const usesPrefix = value === '' || value.startsWith(prefix);
  const typedText = usesPrefix ? value.slice(prefix.length) : value;
  const prefixButton = usesPrefix && (
    <Touchable
      aria-label={`${t('countryCode')}: ${prefix}`}
      onPress={() => setIsPickerOpen(true)}
      className="min-h-11 flex-row items-center gap-1">
      <Text weight="semibold">{isolateLtr(prefix)}</Text>
      <Icon icon={ChevronDown} size={16} tone="muted" />
    </Touchable>
  );

  return (
    <>
      {/* The prefix stays to the left of the number in both languages. */}
      <TextField
        label={label ?? common('phone')}
        inputMode="tel"
        placeholder={prefix === YEMEN_PREFIX ? '7XX XXX XXX' : undefined}
        maxLength={30}
        style={{ textAlign: 'left' }}
        leading={!isRtl && prefixButton}
        trailing={isRtl && prefixButton}
        value={typedText}
        onChangeText={(text) => onChange(joinNumber(prefix, text))}
        {...props}
      />
      {isPickerOpen && (
        <OptionSheet
          label={t('countryCode')}
          options={(countries.data?.items ?? []).map(({ name, callingCode }) => ({
            value: `+${callingCode}`,
            label: name,
            description: isolateLtr(`+${callingCode}`),
          }))}
          fallback={<QueryView query={countries} />}
          value={prefix}
          onChange={(newPrefix) => {
            setPrefix(newPrefix);
            onChange(joinNumber(newPrefix, typedText));
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
