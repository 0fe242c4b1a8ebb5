import { create } from 'zustand';

/** A sign-in code that the server has confirmed and not yet consumed. */
export interface CheckedCode {
  phone: string;
  code: string;
  hasAccount: boolean;
}

/** Passes a code from sign-in to recovery in memory, so that it needs no second SMS and no URL. */
export const useRecoveryCodeStore = create<{ checkedCode?: CheckedCode }>(() => ({}));
