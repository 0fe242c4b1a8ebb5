import { identityEndpoints } from '@qamariya/contracts/identity';
import type { ReactNode } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { FormField, PhoneField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { type StepPosition, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { canResend, inferSentCode, type SentCode } from '../model/sentCode';

interface PhoneStepProps {
  position: StepPosition;
  question: string;
  previousCode: SentCode | undefined;
  onCodeSent: (sentCode: SentCode) => void;
  children?: ReactNode;
}

/** Asks for a phone number and sends a code to it, unless one has just been sent. */
export function PhoneStep({
  position,
  question,
  previousCode,
  onCodeSent,
  children,
}: PhoneStepProps): ReactNode {
  const t = useMessages();
  const form = useZodForm(identityEndpoints.requestOtp.body, { phone: previousCode?.phone ?? '' });
  const codeRequest = useEndpointMutation(identityEndpoints.requestOtp, {
    onSuccess: (_reply, { body }) => onCodeSent({ phone: body.phone, sentAt: Date.now() }),
    onError(error, { body }) {
      const sentCode = inferSentCode(body.phone, error);
      if (sentCode) onCodeSent(sentCode);
    },
  });
  const submitPhone = form.handleSubmit((body) => {
    if (previousCode?.phone === body.phone && !canResend(previousCode)) onCodeSent(previousCode);
    else codeRequest.mutate({ body });
  });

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
