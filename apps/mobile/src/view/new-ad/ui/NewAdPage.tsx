import { adEndpoints } from '@qamariya/contracts/ads';
import { settingsEndpoints } from '@qamariya/contracts/settings';
import { addDays, getAdenDate, MINUTE_MS } from '@qamariya/contracts/time';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { useZodForm } from '~/shared/form';
import { useNow } from '~/shared/lib';

import { type AdSchedule, contentSchema } from '../model/forms';
import { useMessages } from '../model/messages';
import { BudgetStep } from './BudgetStep';
import { ContentStep } from './ContentStep';
import { ScheduleStep } from './ScheduleStep';

const DEFAULT_DAY_COUNT = 14;

export function NewAdPage(): ReactNode {
  const t = useMessages();
  const today = getAdenDate(new Date(useNow(MINUTE_MS)));
  const advertiser = useEndpointQuery(adEndpoints.getCompany, {}).data;
  const terms = useEndpointQuery(settingsEndpoints.getCompany, {}, { persist: true });

  const [step, setStep] = useState(1);
  const contentForm = useZodForm(contentSchema, { title: '', target: '' });
  const [schedule, setSchedule] = useState<AdSchedule>({
    start: today,
    end: addDays(today, DEFAULT_DAY_COUNT - 1),
    audience: 'both',
  });
  const [budgetText, setBudgetText] = useState('');

  if (advertiser && (!advertiser.company || advertiser.isSuspended))
    return <Redirect href="/ads" />;

  const onBack = step > 1 ? () => setStep(step - 1) : undefined;
  const position = { title: t('title'), step, stepCount: 3, onBack };
  if (step === 1) {
    return (
      <ContentStep
        position={position}
        form={contentForm}
        companyName={advertiser?.company?.name ?? ''}
        onNext={() => setStep(2)}
      />
    );
  }
  if (step === 2) {
    return (
      <ScheduleStep
        position={position}
        today={today}
        schedule={schedule}
        onChange={setSchedule}
        onNext={() => setStep(3)}
      />
    );
  }
  return (
    <BudgetStep
      position={position}
      draft={{ ...contentForm.getValues(), ...schedule }}
      terms={terms}
      budgetText={budgetText}
      onChange={setBudgetText}
    />
  );
}
