import { PIN_MIN_LENGTH } from '@qamariya/contracts/identity';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { computePinDigest } from '~/shared/lib';
import { useErrorMessage } from '~/shared/query';
import { Button, PinPad, Sheet } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { type PinPrompt, usePinPromptStore } from '../model/pinPrompt';

function OpenPinSheet({ prompt }: { prompt: PinPrompt }): ReactNode {
  const t = useMessages();
  const [pin, setPin] = useState('');
  const {
    mutate: submitPin,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => prompt.submit(await computePinDigest(pin)),
    onError: () => setPin(''),
  });
  const errorMessage = useErrorMessage(error);

  function openRecovery(): void {
    prompt.cancel();
    router.push('/recover');
  }

  return (
    <Sheet
      title={t('enterPin')}
      subtitle={prompt.description}
      onClose={() => !isPending && prompt.cancel()}
      footer={
        <Button
          label={prompt.confirmLabel}
          icon={Lock}
          disabled={pin.length < PIN_MIN_LENGTH}
          loading={isPending}
          onPress={submitPin}
        />
      }>
      <PinPad
        value={pin}
        onChange={setPin}
        onSubmit={submitPin}
        error={errorMessage}
        disabled={isPending}
      />
      <Button
        label={t('forgotPin')}
        variant="text"
        compact
        disabled={isPending}
        onPress={openRecovery}
      />
    </Sheet>
  );
}

/** The one PIN sheet. `requestPin` opens it. */
export function PinSheet(): ReactNode {
  const { prompt } = usePinPromptStore();
  return prompt && <OpenPinSheet prompt={prompt} />;
}
