import { useState } from 'react';

import { useIsOnline } from '~/shared/api';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner until `refresh` settles. A refetch pauses while offline, and the spinner with it. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshProps {
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);

  function handleRefresh(): void {
    setIsPending(true);
    void refresh?.().finally(() => setIsPending(false));
  }

  return { refreshing: isPending && isOnline, onRefresh: handleRefresh };
}
