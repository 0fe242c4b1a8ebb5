import { useSyncExternalStore } from 'react';

interface PersistedStore {
  persist: { hasHydrated: () => boolean; onFinishHydration: (listener: () => void) => () => void };
}

/** Returns whether a persisted zustand store has been read from storage. */
export function useHasHydrated({ persist }: PersistedStore): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}
