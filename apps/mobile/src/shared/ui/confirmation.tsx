import type { ReactNode } from 'react';
import { create } from 'zustand';

import { Button } from './Button';
import { useCommonMessages } from './messages';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

const useConfirmationStore = create<{
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ request: null }));

/** Asks a yes-or-no question in a sheet and resolves with the answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...confirmation, resolve } })
  );
}

export function ConfirmationSheet(): ReactNode {
  const t = useCommonMessages();
  const { request } = useConfirmationStore();
  if (!request) return null;

  const submitAnswer = (isConfirmed: boolean): void => {
    useConfirmationStore.setState({ request: null });
    request.resolve(isConfirmed);
  };

  return (
    <Sheet
      title={request.title}
      subtitle={request.message}
      onClose={() => submitAnswer(false)}
      footer={
        <>
          <Button
            label={request.confirmLabel}
            variant={request.destructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button label={t('notNow')} variant="neutral" onPress={() => submitAnswer(false)} />
        </>
      }
    />
  );
}
