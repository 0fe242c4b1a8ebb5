import { identityEndpoints } from '@qamariya/contracts/identity';
import type { ReactNode } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { FormField, PhoneField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { type StepPosition, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface PhoneStepProps {
  position: StepPosition;
  question: string;
  initialPhone: string;
  onCodeSent: (phone: string) => void;
  children?: ReactNode;
}

/** Asks for a phone number and sends a code to it. */
export function PhoneStep({
  position,
  question,
  initialPhone,
  onCodeSent,
  children,
}: PhoneStepProps): ReactNode {
  const t = useMessages();
  const form = useZodForm(identityEndpoints.requestOtp.body, { phone: initialPhone });
  const codeRequest = useEndpointMutation(identityEndpoints.requestOtp, {
    onSuccess: (_reply, { body }) => onCodeSent(body.phone),
  });
  const submitPhone = form.handleSubmit((body) => codeRequest.mutate({ body }));

  return (
    <StepScreen
      position={position}
      question={question}
      hint={t('phoneHint')}
      footer={<SubmitFooter label={t('sendCode')} action={codeRequest} onPress={submitPhone} />}>
      <FormField control={form.control} name="phone">
        {(field) => (
          <PhoneField
            {...field}
            autoFocus
            autoComplete="tel"
            onSubmitEditing={() => void submitPhone()}
          />
        )}
      </FormField>
      {children}
    </StepScreen>
  );
}
