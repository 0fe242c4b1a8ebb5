import { type ReactNode, useState } from 'react';

import { useErrorMessage } from '~/shared/query';
import type { StepPosition } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { PinStep } from './PinStep';

interface NewPinStepsProps {
  /** The position of the first of the two steps. */
  position: StepPosition;
  /** The mutation that `onSubmit` starts. */
  action: { error: unknown; isPending: boolean };
  onSubmit: (pinDigest: string) => void;
}

/** Asks for a new PIN twice. */
export function NewPinSteps({ position, action, onSubmit }: NewPinStepsProps): ReactNode {
  const t = useMessages();
  const [firstDigest, setFirstDigest] = useState<string>();
  const [isMismatch, setIsMismatch] = useState(false);
  const actionError = useErrorMessage(action.error);

  function confirmPin(pinDigest: string): void {
    setIsMismatch(pinDigest !== firstDigest);
    if (pinDigest === firstDigest) onSubmit(pinDigest);
    else setFirstDigest(undefined);
  }

  if (firstDigest === undefined) {
    return (
      <PinStep
        key="first"
        position={position}
        question={t('newPinQuestion')}
        hint={t('newPinHint')}
        error={isMismatch ? t('pinMismatch') : undefined}
        onSubmit={setFirstDigest}
      />
    );
  }
  return (
    <PinStep
      key="repeat"
      position={{ ...position, step: position.step + 1, onBack: () => setFirstDigest(undefined) }}
      question={t('repeatPinQuestion')}
      hint={t('repeatPinHint')}
      error={actionError}
      isPending={action.isPending}
      onSubmit={confirmPin}
    />
  );
}
