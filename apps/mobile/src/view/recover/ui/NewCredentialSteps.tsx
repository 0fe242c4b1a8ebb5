import { recoveryEndpoints } from '@qamariya/contracts/recovery';
import { type ReactNode, useState } from 'react';

import { type CheckedCode, NewPinSteps } from '~/entity/user';
import { useEndpointMutation } from '~/shared/api';
import { getDeviceInfo } from '~/shared/installation';
import type { StepPosition } from '~/shared/ui';

import { setChallenge } from '../model/challengeStore';
import { LostAccountStep } from './LostAccountStep';

interface NewCredentialStepsProps {
  position: StepPosition;
  checkedCode: CheckedCode;
  isPhoneLost: boolean;
}

/** Asks for the new PIN, and for the old number if it is lost, then starts the recovery. */
export function NewCredentialSteps({
  position,
  checkedCode: { phone, code },
  isPhoneLost,
}: NewCredentialStepsProps): ReactNode {
  const [chosenPinDigest, setChosenPinDigest] = useState<string>();
  const start = useEndpointMutation(recoveryEndpoints.start, {
    onSuccess: (challenge) => setChallenge({ ...challenge, stepCount: position.stepCount }),
  });

  async function startRecovery(
    newPinDigest: string,
    lostAccount?: { phone: string; dob: string }
  ): Promise<void> {
    start.mutate({
      body: { phone, code, newPinDigest, lostAccount, device: await getDeviceInfo() },
    });
  }

  if (chosenPinDigest === undefined) {
    return (
      <NewPinSteps
        position={position}
        action={start}
        onSubmit={isPhoneLost ? setChosenPinDigest : startRecovery}
      />
    );
  }
  return (
    <LostAccountStep
      position={{
        ...position,
        step: position.step + 2,
        onBack: () => setChosenPinDigest(undefined),
      }}
      action={start}
      onSubmit={(lostAccount) => startRecovery(chosenPinDigest, lostAccount)}
    />
  );
}
