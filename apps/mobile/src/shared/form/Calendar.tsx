import { clsx } from 'clsx';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Button, IconButton, Text, Touchable } from '~/shared/ui';

import { useMessages } from './messages';

/** Any week that starts on a Saturday, as the Yemeni week does. It supplies the column headings. */
const HEADING_DATES = [1, 2, 3, 4, 5, 6, 7].map((day) => `2000-01-0${day}`);

/** All dates are YYYY-MM-DD, and the range is inclusive. */
export interface CalendarProps {
  value: string | undefined;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
}

interface PeriodGridProps extends Omit<CalendarProps, 'onChange'> {
  /** Date prefixes: YYYY, YYYY-MM or YYYY-MM-DD. */
  periods: string[];
  getLabel: (period: string) => string;
  cellClassName: string;
  leadingBlankCount?: number;
  onSelect: (period: string) => void;
}

function PeriodGrid({
  periods,
  getLabel,
  cellClassName,
  leadingBlankCount = 0,
  onSelect,
  value,
  minDate,
  maxDate,
}: PeriodGridProps): ReactNode {
  return (
    <View className="flex-row flex-wrap">
      {Array.from({ length: leadingBlankCount }, (_, index) => (
        <View key={index} className={cellClassName} />
      ))}
      {periods.map((period) => {
        const isSelected = value?.startsWith(period);
        const isDisabled = period < minDate.slice(0, period.length) || period > maxDate;
        return (
          <Touchable
            key={period}
            disabled={isDisabled}
            onPress={() => onSelect(period)}
            className={clsx(
              'h-12 items-center justify-center rounded-xl',
              cellClassName,
              isSelected && 'bg-brand-600',
              isDisabled && 'opacity-30'
            )}>
            <Text tone={isSelected ? 'white' : 'ink'}>{getLabel(period)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function listPeriods(prefix: string, count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`
  );
}

/** Lists the years of the range, starting from the end that is nearer to today. */
function listYears(minDate: string, maxDate: string, today: string): string[] {
  const firstYear = dayjs(minDate).year();
  const years = Array.from({ length: dayjs(maxDate).year() - firstYear + 1 }, (_, index) =>
    String(firstYear + index)
  );
  return maxDate <= today ? years.reverse() : years;
}

function clampDate(date: string, minDate: string, maxDate: string): string {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** A month view. An empty value in a range of many years starts from a list of years. */
export function Calendar({ onChange, ...range }: CalendarProps): ReactNode {
  const t = useMessages();
  const { formatDate } = useFormatters();
  const { value, minDate, maxDate } = range;
  const today = useToday();
  const years = listYears(minDate, maxDate, today);
  const initialDate = clampDate(value || today, minDate, maxDate);
  const [month, setMonth] = useState(dayjs(initialDate).startOf('month'));
  const [view, setView] = useState<'year' | 'month' | 'day'>(
    !value && years.length > 3 ? 'year' : 'day'
  );

  if (view === 'year') {
    const selectYear = (year: string): void => {
      setMonth(month.year(Number(year)));
      setView('month');
    };
    return (
      <PeriodGrid
        {...range}
        periods={years}
        getLabel={String}
        cellClassName="w-1/4"
        onSelect={selectYear}
      />
    );
  }

  if (view === 'month') {
    const selectMonth = (period: string): void => {
      setMonth(dayjs(`${period}-01`));
      setView('day');
    };
    return (
      <>
        <Button
          label={month.format('YYYY')}
          variant="text"
          compact
          onPress={() => setView('year')}
        />
        <PeriodGrid
          {...range}
          periods={listPeriods(month.format('YYYY'), 12)}
          getLabel={(period) => formatDate(`${period}-01`, 'MMMM')}
          cellClassName="w-[33.3%]"
          onSelect={selectMonth}
        />
      </>
    );
  }

  const monthPrefix = month.format('YYYY-MM');
  return (
    <View className="min-h-[370px] gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          mirrored
          disabled={minDate.startsWith(monthPrefix)}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Button
          label={formatDate(`${monthPrefix}-01`, 'MMMM YYYY')}
          variant="text"
          compact
          onPress={() => setView('year')}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          mirrored
          disabled={maxDate.startsWith(monthPrefix)}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View className="flex-row">
        {HEADING_DATES.map((date) => (
          <Text key={date} variant="caption" tone="muted" align="center" className="flex-1">
            {formatDate(date, 'dd')}
          </Text>
        ))}
      </View>
      <PeriodGrid
        {...range}
        periods={listPeriods(monthPrefix, month.daysInMonth())}
        getLabel={(date) => formatDate(date, 'D')}
        cellClassName="w-[14.28%]"
        leadingBlankCount={(month.day() + 1) % 7}
        onSelect={onChange}
      />
    </View>
  );
}
