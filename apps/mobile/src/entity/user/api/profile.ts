import { identityEndpoints } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { useEffect } from 'react';

import { callEndpoint, refreshQueries, useEndpointQuery } from '~/shared/api';
import { setLanguage, useLanguage } from '~/shared/i18n';
import { clearSession, updateSessionUser, useSessionUser } from '~/shared/session';

/** Keeps the stored user current while the screen is focused, and tells the server the language. */
export function useProfileRefresh(): { isRefreshing: boolean } {
  const language = useLanguage();
  const isSignedIn = useSessionUser() !== null;
  const { data, isFetching, isFetchedAfterMount, isSuccess } = useEndpointQuery(
    identityEndpoints.getProfile,
    {},
    { enabled: isSignedIn }
  );
  // A cached reply may be older than the stored user.
  const user = isFetchedAfterMount && isSuccess ? data : undefined;

  useEffect(() => {
    if (!user) return;
    updateSessionUser(user);
    // On failure, the next refresh tries again.
    if (user.lang !== language)
      callEndpoint(identityEndpoints.updateProfile, { body: { lang: language } }).catch(
        () => undefined
      );
  }, [user, language]);

  return { isRefreshing: isFetching };
}

export async function changeLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  // Replies hold text in the language of their request.
  await refreshQueries();
}

/** Signs out on this device at once, even when the server cannot be told. */
export function signOut(): void {
  callEndpoint(identityEndpoints.signOut).catch(() => undefined);
  clearSession();
}
