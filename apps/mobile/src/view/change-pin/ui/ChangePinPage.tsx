import { identityEndpoints } from '@qamariya/contracts/identity';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { requestPin } from '~/entity/payment';
import { NewPinSteps } from '~/entity/user';
import { callEndpoint, isRefusal } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Button, Sheet, showToast, useCommonMessages } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'Change PIN', ar: 'تغيير الرمز السري' },
  currentPin: {
    en: 'Your current PIN. Your other devices will be signed out.',
    ar: 'رمزك الحالي. سيُسجَّل خروجك من أجهزتك الأخرى.',
  },
  changed: { en: 'Your PIN has been changed', ar: 'تم تغيير رمزك السري' },
  unconfirmed: { en: 'We could not confirm the change', ar: 'تعذّر تأكيد التغيير' },
  unconfirmedHint: {
    en: 'If your old PIN is refused, use the new one.',
    ar: 'إذا رُفض رمزك القديم فاستخدم الرمز الجديد.',
  },
});

export function ChangePinPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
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
  const isOutcomeUnknown = change.isError && !isRefusal(change.error);

  return (
    <>
      <NewPinSteps
        position={{ title: t('title'), step: 1, stepCount: 2 }}
        action={{ ...change, error: isOutcomeUnknown ? null : change.error }}
        onSubmit={change.mutate}
      />
      {isOutcomeUnknown && (
        <Sheet
          title={t('unconfirmed')}
          subtitle={t('unconfirmedHint')}
          onClose={goBack}
          footer={<Button label={common('done')} onPress={goBack} />}
        />
      )}
    </>
  );
}
