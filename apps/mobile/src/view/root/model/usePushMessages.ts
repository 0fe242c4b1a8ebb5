import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshQueries } from '~/shared/api';
import { type PushMessage, useNotifier } from '~/shared/notifier';
import { useSessionUser } from '~/shared/session';
import { showToast } from '~/shared/ui';

function handleMessage({ text, path }: PushMessage): void {
  showToast(text, () => router.navigate(path));
  // A message means that data has changed on the server.
  void refreshQueries();
}

/** Shows the messages of the injected `Notifier`, if there is one, while a user is signed in. */
export function usePushMessages(): void {
  const notifier = useNotifier();
  const userId = useSessionUser()?.id;

  useEffect(() => {
    if (!notifier || !userId) return;
    // The inbox holds every notice, so a failed registration loses nothing.
    notifier.register().catch(() => undefined);
    return notifier.onMessage(handleMessage);
  }, [notifier, userId]);
}
