import { requestConfirmation } from './confirmation';
import { useControlMessages } from './messages';

/** Returns a function that asks whether to discard unsaved input and resolves with the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const t = useControlMessages();
  return () =>
    requestConfirmation({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      destructive: true,
    });
}

/** Returns a sheet's close handler, which asks first while `hasUnsavedInput`. */
export function useGuardedClose(hasUnsavedInput: boolean, onClose: () => void): () => void {
  const confirmDiscard = useDiscardConfirmation();
  return async () => {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  };
}
