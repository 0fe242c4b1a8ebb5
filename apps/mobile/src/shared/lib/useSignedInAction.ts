import { router, usePathname } from 'expo-router';

import { useSessionUser } from '~/shared/session';

/** Returns `action`, or for a visitor a handler that opens sign-in and then returns to this screen. */
export function useSignedInAction(action: () => void): () => void {
  const next = usePathname();
  return useSessionUser() ? action : () => router.push({ pathname: '/sign-in', params: { next } });
}
