import { addDays } from '@qamariya/contracts/time';
import type { ReactNode } from 'react';

import { DateField } from '~/shared/form';
import { useToday } from '~/shared/lib';

const SELECTABLE_DAY_COUNT = 3650;

interface ReportDateFieldProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
}

/** Picks today or an earlier date. */
export function ReportDateField(props: ReportDateFieldProps): ReactNode {
  const today = useToday();
  return <DateField {...props} minDate={addDays(today, -SELECTABLE_DAY_COUNT)} maxDate={today} />;
}
