import { identityEndpoints, PRIVACY_NOTICE } from '@qamariya/contracts/identity';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type CheckedCode, NewPinSteps, PinStep, useRecoveryCodeStore } from '~/entity/user';
import { useEndpointMutation } from '~/shared/api';
import { getDeviceInfo } from '~/shared/installation';
import { useErrorMessage } from '~/shared/query';
import { startSession } from '~/shared/session';
import { Button, type StepPosition } from '~/shared/ui';
import { continueToNextPath } from '~/widget/access';

import { useMessages } from '../model/messages';

/** Asks for the PIN of an existing account, or twice for the PIN of a new one. */
export function SignInPinSteps({
  position,
  checkedCode,
}: {
  position: StepPosition;
  checkedCode: CheckedCode;
}): ReactNode {
  const t = useMessages();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const verification = useEndpointMutation(identityEndpoints.verify, {
    onSuccess(session) {
      startSession(session);
      if (session.user.fullName === '') router.replace({ pathname: '/register', params: { next } });
      else continueToNextPath(next);
    },
  });
  const errorMessage = useErrorMessage(verification.error);

  async function submitPin(pinDigest: string): Promise<void> {
    const { phone, code } = checkedCode;
    const device = await getDeviceInfo();
    verification.mutate({
      body: { phone, code, pinDigest, device, noticeVersion: PRIVACY_NOTICE.version },
    });
  }

  function openRecovery(): void {
    useRecoveryCodeStore.setState({ checkedCode });
    router.replace('/recover');
  }

  if (!checkedCode.hasAccount) {
    return (
      <NewPinSteps
        position={{ ...position, title: t('register'), stepCount: 6 }}
        action={verification}
        onSubmit={submitPin}
      />
    );
  }
  return (
    <PinStep
      position={position}
      question={t('pinQuestion')}
      hint={t('pinHint')}
      error={errorMessage}
      isPending={verification.isPending}
      onSubmit={submitPin}>
      <Button label={t('forgotPin')} variant="text" compact onPress={openRecovery} />
    </PinStep>
  );
}
