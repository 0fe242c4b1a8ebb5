import { identityRefusals } from '@qamariya/contracts/identity';
import { create } from 'zustand';

import { hasRefusalCode } from '~/shared/api';

export interface PinPromptText {
  /** Says what the PIN authorizes, with the total. */
  description: string;
  confirmLabel: string;
}

export interface PinPrompt extends PinPromptText {
  /** Rejects only for a wrong PIN, which leaves the prompt open. */
  submit: (pinDigest: string) => Promise<void>;
  cancel: () => void;
}

export const usePinPromptStore = create<{ prompt: PinPrompt | null }>(() => ({ prompt: null }));

/**
 * Opens the PIN sheet and calls `action` with the digest, again after each wrong PIN. Settles as
 * `action` does, or resolves with `undefined` when the user closes the sheet.
 */
export function requestPin<Result>(
  text: PinPromptText,
  action: (pinDigest: string) => Promise<Result>
): Promise<Result | undefined> {
  const outcome = new Promise<Result | undefined>((resolve, reject) => {
    const submit = (pinDigest: string): Promise<void> =>
      action(pinDigest).then(resolve, (error: Error) => {
        if (hasRefusalCode(error, identityRefusals.wrongPin)) throw error;
        reject(error);
      });
    usePinPromptStore.setState({ prompt: { ...text, submit, cancel: () => resolve(undefined) } });
  });
  return outcome.finally(() => usePinPromptStore.setState({ prompt: null }));
}
