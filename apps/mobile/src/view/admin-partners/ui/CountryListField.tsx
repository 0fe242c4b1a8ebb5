import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OptionSheet, useCountries } from '~/shared/form';
import { QueryView } from '~/shared/query';
import { Chip, FieldFrame } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface CountryListFieldProps {
  value: string[];
  onChange: (countryCodes: string[]) => void;
  error?: string;
}

export function CountryListField({ value, onChange, error }: CountryListFieldProps): ReactNode {
  const t = useMessages();
  const query = useCountries();
  const [isAdding, setIsAdding] = useState(false);
  // A country that is unchecked stays on screen, so that a slip can be undone.
  const [initialCodes] = useState(value);
  const countries = query.data?.items ?? [];
  const isShown = (code: string): boolean => value.includes(code) || initialCodes.includes(code);

  function toggleCountry(code: string): void {
    onChange(value.includes(code) ? value.filter((other) => other !== code) : [...value, code]);
  }

  return (
    <FieldFrame label={t('countries')} error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        {countries
          .filter(({ code }) => isShown(code))
          .map(({ code, name }) => (
            <Chip
              key={code}
              role="checkbox"
              label={name}
              selected={value.includes(code)}
              onPress={() => toggleCountry(code)}
            />
          ))}
        <Chip label={t('addCountry')} onPress={() => setIsAdding(true)} />
      </View>
      {isAdding && (
        <OptionSheet
          label={t('countries')}
          options={countries
            .filter(({ code }) => !isShown(code))
            .map(({ code, name }) => ({ value: code, label: name }))}
          value={null}
          fallback={<QueryView query={query} />}
          onChange={toggleCountry}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
