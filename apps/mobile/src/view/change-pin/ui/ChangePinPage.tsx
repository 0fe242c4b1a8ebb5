import { identityEndpoints } from '@qamariya/contracts/identity';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { requestPin } from '~/entity/payment';
import { NewPinSteps } from '~/entity/user';
import { callEndpoint } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { showToast } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'Change PIN', ar: 'تغيير الرمز السري' },
  currentPin: {
    en: 'Your current PIN. Your other devices will be signed out.',
    ar: 'رمزك الحالي. سيُسجَّل خروجك من أجهزتك الأخرى.',
  },
  changed: { en: 'Your PIN has been changed', ar: 'تم تغيير رمزك السري' },
});

export function ChangePinPage(): ReactNode {
  const t = useMessages();
  const change = useMutation({
    async mutationFn(newPinDigest: string) {
      const reply = await requestPin(
        { description: t('currentPin'), confirmLabel: t('title') },
        (pinDigest) =>
          callEndpoint(identityEndpoints.changePin, { body: { pinDigest, newPinDigest } })
      );
      if (!reply) return;
      showToast(t('changed'));
      goBack();
    },
  });

  return (
    <NewPinSteps
      position={{ title: t('title'), step: 1, stepCount: 2 }}
      action={change}
      onSubmit={change.mutate}
    />
  );
}
