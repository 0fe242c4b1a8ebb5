import { getAdenDate } from '@qamariya/contracts/time';
import { MINIMUM_AGE, verificationEndpoints } from '@qamariya/contracts/verification';
import dayjs from 'dayjs';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { signOut } from '~/entity/user';
import { useEndpointMutation } from '~/shared/api';
import { DateField, FormField, FormTextField, useZodForm } from '~/shared/form';
import { updateSessionUser, useSessionUser } from '~/shared/session';
import { Button, StepScreen, useCommonMessages } from '~/shared/ui';
import { continueToNextPath } from '~/widget/access';
import { PhotoCaptureStep } from '~/widget/capture';

import { useMessages } from '../model/messages';

export function RegisterPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const user = useSessionUser();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [step, setStep] = useState(1);
  const form = useZodForm(verificationEndpoints.register.body, { fullName: '' });
  const registration = useEndpointMutation(verificationEndpoints.register, {
    onSuccess(registeredUser) {
      updateSessionUser(registeredUser);
      continueToNextPath(next);
    },
  });
  const position = {
    title: t('title'),
    step,
    stepCount: 2,
    onBack: step === 1 ? signOut : () => setStep(1),
  };

  async function submitDetails(): Promise<void> {
    if (await form.trigger(['fullName', 'dob'])) setStep(2);
  }

  if (!user) return <Redirect href="/welcome" />;
  if (step === 1) {
    const latestBirthDate = getAdenDate(dayjs().subtract(MINIMUM_AGE, 'year').toDate());
    return (
      <StepScreen
        position={position}
        question={t('detailsQuestion')}
        hint={t('detailsHint')}
        footer={<Button label={common('continue')} onPress={submitDetails} />}>
        <FormTextField
          control={form.control}
          name="fullName"
          label={t('fullName')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
        />
        <FormField control={form.control} name="dob">
          {(field) => (
            <DateField {...field} label={t('dob')} minDate="1920-01-01" maxDate={latestBirthDate} />
          )}
        </FormField>
      </StepScreen>
    );
  }

  return (
    <PhotoCaptureStep
      position={position}
      subject="front"
      confirmLabel={t('finish')}
      action={registration}
      onConfirm={(idPhotoRef) => registration.mutate({ body: { ...form.getValues(), idPhotoRef } })}
    />
  );
}
