import { type ItemValues, verificationEndpoints } from '@qamariya/contracts/verification';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useProfileRefresh, useSignOutConfirmation } from '~/entity/user';
import { IdentityStep } from '~/entity/verification';
import { useEndpointMutation } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { updateSessionUser, useSessionUser } from '~/shared/session';
import { continueToNextPath } from '~/widget/access';
import { PhotoCaptureStep } from '~/widget/capture';

const useMessages = defineMessages({
  title: { en: 'New account', ar: 'حساب جديد' },
  finish: { en: 'Open my account', ar: 'افتح حسابي' },
});

export function RegisterPage(): ReactNode {
  const t = useMessages();
  const user = useSessionUser();
  const confirmSignOut = useSignOutConfirmation();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [step, setStep] = useState(1);
  const [identity, setIdentity] = useState<ItemValues['identity']>();
  const registration = useEndpointMutation(verificationEndpoints.register, {
    onSuccess: updateSessionUser,
  });
  const isRegistered = Boolean(user?.fullName);
  // The profile also reveals a registration whose reply was lost.
  useProfileRefresh();
  useEffect(() => {
    if (isRegistered) continueToNextPath(next);
  }, [isRegistered, next]);

  // The phone, the code and the PIN took the first four steps.
  const position = { title: t('title'), step: 4 + step, stepCount: 6 };

  function submitIdentity(values: ItemValues['identity']): void {
    setIdentity(values);
    setStep(2);
  }

  if (!user) return <Redirect href="/welcome" />;
  if (step === 1 || !identity) {
    return (
      <IdentityStep
        position={{ ...position, onBack: () => void confirmSignOut() }}
        initialValues={identity ?? { fullName: '' }}
        onSubmit={submitIdentity}
      />
    );
  }
  return (
    <PhotoCaptureStep
      position={{ ...position, onBack: () => setStep(1) }}
      subject="front"
      confirmLabel={t('finish')}
      action={registration}
      onConfirm={(idPhotoRef) => registration.mutate({ body: { ...identity, idPhotoRef } })}
    />
  );
}
