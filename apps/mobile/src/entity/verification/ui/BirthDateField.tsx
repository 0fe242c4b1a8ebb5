import { getAdenDate } from '@qamariya/contracts/time';
import { MINIMUM_AGE } from '@qamariya/contracts/verification';
import dayjs from 'dayjs';
import type { ComponentProps, ReactNode } from 'react';

import { DateField } from '~/shared/form';

import { useMessages } from '../model/messages';

export function BirthDateField(
  props: Omit<ComponentProps<typeof DateField>, 'label' | 'minDate' | 'maxDate'>
): ReactNode {
  const t = useMessages();
  const latestBirthDate = getAdenDate(dayjs().subtract(MINIMUM_AGE, 'year').toDate());
  return <DateField {...props} label={t('dob')} minDate="1920-01-01" maxDate={latestBirthDate} />;
}
