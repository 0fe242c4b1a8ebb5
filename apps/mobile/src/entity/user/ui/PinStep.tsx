import { PIN_MIN_LENGTH } from '@qamariya/contracts/identity';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { computePinDigest } from '~/shared/lib';
import { Button, PinPad, type StepPosition, StepScreen, useCommonMessages } from '~/shared/ui';

interface PinStepProps {
  position: StepPosition;
  question: string;
  hint?: string;
  error?: string;
  isPending?: boolean;
  onSubmit: (pinDigest: string) => void;
  children?: ReactNode;
}

export function PinStep({
  error,
  isPending,
  onSubmit,
  children,
  ...step
}: PinStepProps): ReactNode {
  const common = useCommonMessages();
  const [pin, setPin] = useState('');

  async function submitPin(): Promise<void> {
    onSubmit(await computePinDigest(pin));
    setPin('');
  }

  return (
    <StepScreen
      {...step}
      footer={
        <Button
          label={common('continue')}
          disabled={!isPending && pin.length < PIN_MIN_LENGTH}
          loading={isPending}
          onPress={submitPin}
        />
      }>
      <View className="grow justify-end">
        <PinPad
          value={pin}
          onChange={setPin}
          onSubmit={submitPin}
          error={error}
          disabled={isPending}
        />
        {children}
      </View>
    </StepScreen>
  );
}
