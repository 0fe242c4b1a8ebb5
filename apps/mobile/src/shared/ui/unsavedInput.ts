import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

let unsavedFormCount = 0;

/** Makes `useLeaveGuard` ask for confirmation while `hasUnsavedInput` and the screen is focused. */
export function useUnsavedInput(hasUnsavedInput: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!hasUnsavedInput || !isFocused) return;
    unsavedFormCount += 1;
    return () => {
      unsavedFormCount -= 1;
    };
  }, [hasUnsavedInput, isFocused]);
}

/** Returns a function that calls `navigate`, unless the user chooses to keep unsaved input. */
export function useLeaveGuard(): (navigate: () => void) => Promise<void> {
  const confirmDiscard = useDiscardConfirmation();
  return async (navigate) => {
    if (unsavedFormCount === 0 || (await confirmDiscard())) navigate();
  };
}
