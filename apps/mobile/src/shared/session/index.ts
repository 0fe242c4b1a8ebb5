import type { User } from '@qamariya/contracts/identity';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '~/shared/storage';

interface SessionState {
  token: string | null;
  /** The last known profile, so that screens can be gated without a request. */
  user: User | null;
}

const SIGNED_OUT: SessionState = { token: null, user: null };

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, { name: 'session', storage: createJSONStorage(() => secureStorage) })
);

export function startSession(session: { token: string; user: User }): void {
  useSessionStore.setState(session);
}

/** Ignores a late reply for an account that has signed out since. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

export function clearSession(): void {
  useSessionStore.setState(SIGNED_OUT);
}

/** Returns the signed-in user, or null for a visitor. */
export function useSessionUser(): User | null {
  return useSessionStore((state) => state.user);
}
