import type { Period } from '@qamariya/contracts/books';
import { addDays } from '@qamariya/contracts/time';
import dayjs from 'dayjs';

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'lastQuarter', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  if (preset === 'thisMonth') return { from: getMonthStart(today), to: today };
  if (preset === 'lastMonth') {
    const monthEnd = addDays(getMonthStart(today), -1);
    return { from: getMonthStart(monthEnd), to: monthEnd };
  }
  const monthCount = preset === 'lastQuarter' ? 3 : 12;
  const from = dayjs(today).subtract(monthCount, 'month').add(1, 'day').format('YYYY-MM-DD');
  return { from, to: today };
}
