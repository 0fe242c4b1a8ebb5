import { identityEndpoints } from '@qamariya/contracts/identity';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NewPinSteps, OtpStep, PhoneStep, PinStep } from '~/entity/user';
import { useEndpointMutation } from '~/shared/api';
import { defineMessages } from '~/shared/i18n';
import { useErrorMessage } from '~/shared/query';
import { startSession } from '~/shared/session';
import { continueToNextPath } from '~/widget/access';

const useMessages = defineMessages({
  signIn: { en: 'Sign in', ar: 'تسجيل الدخول' },
  register: { en: 'New account', ar: 'حساب جديد' },
  phoneQuestion: { en: 'What is your phone number?', ar: 'ما رقم هاتفك؟' },
  pinQuestion: { en: 'Enter your PIN', ar: 'أدخل رمزك السري' },
  pinHint: { en: 'Welcome back.', ar: 'أهلاً بعودتك.' },
});

export function SignInPage(): ReactNode {
  const t = useMessages();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [phone, setPhone] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [checkedCode, setCheckedCode] = useState<{ code: string; hasAccount: boolean }>();

  const verification = useEndpointMutation(identityEndpoints.verify, {
    onSuccess(session) {
      startSession(session);
      if (session.user.fullName === '') router.replace({ pathname: '/register', params: { next } });
      else continueToNextPath(next);
    },
  });
  const errorMessage = useErrorMessage(verification.error);
  const flow = { title: t('signIn'), stepCount: 3 };

  function handleCodeSent(sentToPhone: string): void {
    setPhone(sentToPhone);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <PhoneStep
        position={{ ...flow, step: 1 }}
        question={t('phoneQuestion')}
        initialPhone={phone}
        onCodeSent={handleCodeSent}
      />
    );
  }
  if (!checkedCode) {
    return (
      <OtpStep
        position={{ ...flow, step: 2, onBack: () => setIsCodeSent(false) }}
        phone={phone}
        onChecked={setCheckedCode}
      />
    );
  }

  const position = { ...flow, step: 3, onBack: () => setCheckedCode(undefined) };
  const submitPin = (pinDigest: string): void =>
    verification.mutate({ body: { phone, code: checkedCode.code, pinDigest } });
  return checkedCode.hasAccount ? (
    <PinStep
      position={position}
      question={t('pinQuestion')}
      hint={t('pinHint')}
      error={errorMessage}
      isPending={verification.isPending}
      onSubmit={submitPin}
    />
  ) : (
    <NewPinSteps
      position={{ ...position, title: t('register'), stepCount: 4 }}
      action={verification}
      onSubmit={submitPin}
    />
  );
}
