import type { Period } from '@qamariya/contracts/books';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SelectField } from '~/shared/form';
import { useToday } from '~/shared/lib';

import { useBooksMessages } from '../model/messages';
import { getPresetPeriod, PERIOD_PRESETS, type PeriodPreset } from '../model/periods';
import { ReportDateField } from './ReportDateField';

const CHOICES = [...PERIOD_PRESETS, 'custom'] as const;

interface PeriodFieldProps {
  /** Starts as the `thisMonth` preset. */
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodField({ value, onChange }: PeriodFieldProps): ReactNode {
  const t = useBooksMessages();
  const today = useToday();
  const [choice, setChoice] = useState<PeriodPreset | 'custom'>('thisMonth');

  function selectChoice(newChoice: PeriodPreset | 'custom'): void {
    setChoice(newChoice);
    if (newChoice !== 'custom') onChange(getPresetPeriod(newChoice, today));
  }

  return (
    <>
      <SelectField
        label={t('period')}
        options={CHOICES.map((option) => ({ value: option, label: t(option) }))}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'custom' && (
        <View className="flex-row flex-wrap gap-3">
          <View className="grow basis-40">
            <ReportDateField
              label={t('from')}
              value={value.from}
              onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
            />
          </View>
          <View className="grow basis-40">
            <ReportDateField
              label={t('to')}
              value={value.to}
              onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
            />
          </View>
        </View>
      )}
    </>
  );
}
