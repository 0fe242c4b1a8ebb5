import { recoveryEndpoints } from '@qamariya/contracts/recovery';
import type { ReactNode } from 'react';

import { BirthDateField } from '~/entity/verification';
import { FormField, PhoneField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { type StepPosition, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface LostAccountStepProps {
  position: StepPosition;
  /** The mutation that `onSubmit` starts. */
  action: { error: unknown; isPending: boolean };
  onSubmit: (lostAccount: { phone: string; dob: string }) => unknown;
}

export function LostAccountStep({ position, action, onSubmit }: LostAccountStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const form = useZodForm(recoveryEndpoints.start.body.shape.lostAccount.unwrap(), { phone: '' });

  return (
    <StepScreen
      position={position}
      question={t('lostAccountQuestion')}
      hint={t('lostAccountHint')}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={action}
          onPress={form.handleSubmit((lostAccount) => onSubmit(lostAccount))}
        />
      }>
      <FormField control={form.control} name="phone">
        {(field) => <PhoneField {...field} label={t('oldPhone')} />}
      </FormField>
      <FormField control={form.control} name="dob">
        {(field) => <BirthDateField {...field} />}
      </FormField>
    </StepScreen>
  );
}
