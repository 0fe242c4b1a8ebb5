import { identityEndpoints, OTP_LENGTH } from '@qamariya/contracts/identity';
import { formatPhone } from '@qamariya/contracts/text';
import { type ReactNode, useState } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { CodeInput } from '~/shared/form';
import { useNow } from '~/shared/lib';
import { ErrorBanner, SubmitFooter } from '~/shared/query';
import { Button, type StepPosition, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { getSecondsUntilResend, type SentCode } from '../model/sentCode';

interface OtpStepProps {
  position: StepPosition;
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChecked: (result: { code: string; hasAccount: boolean }) => void;
}

/** Asks for the code that was sent and checks it without consuming it. */
export function OtpStep({ position, sentCode, onResent, onChecked }: OtpStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const now = useNow();
  const [code, setCode] = useState('');
  const { phone } = sentCode;
  const secondsUntilResend = getSecondsUntilResend(sentCode, now);

  const check = useEndpointMutation(identityEndpoints.checkOtp, {
    onDone: ({ hasAccount }, { body }) => onChecked({ code: body.code, hasAccount }),
  });
  const resend = useEndpointMutation(identityEndpoints.requestOtp, {
    onDone() {
      onResent({ phone, sentAt: Date.now() });
      setCode('');
      check.reset();
    },
  });

  function handleChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === OTP_LENGTH && newCode !== code)
      check.mutate({ body: { phone, code: newCode } });
  }

  return (
    <StepScreen
      position={position}
      question={t('codeQuestion')}
      hint={t('codeHint', { phone: formatPhone(phone) })}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={check}
          disabled={code.length < OTP_LENGTH}
          onPress={() => check.mutate({ body: { phone, code } })}
        />
      }>
      <CodeInput label={t('code')} length={OTP_LENGTH} value={code} onChange={handleChange} />
      <Button
        label={
          secondsUntilResend > 0 ? t('resendIn', { seconds: secondsUntilResend }) : t('resend')
        }
        variant="text"
        disabled={secondsUntilResend > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate({ body: { phone } })}
      />
      <ErrorBanner error={resend.error} />
    </StepScreen>
  );
}
