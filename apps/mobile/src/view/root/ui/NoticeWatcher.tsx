import { noticeEndpoints } from '@qamariya/contracts/notices';
import { useEffect, useRef } from 'react';

import { refreshQueries, useEndpointQuery } from '~/shared/api';

const POLL_INTERVAL_MS = 15_000;

/** Polls for notices. A new one means that server data changed, so it invalidates the cache. */
export function NoticeWatcher(): null {
  const newestId = useEndpointQuery(
    noticeEndpoints.getUnreadCount,
    {},
    { getPollInterval: () => POLL_INTERVAL_MS }
  ).data?.newestId;
  const previousIdRef = useRef(newestId);

  useEffect(() => {
    const previousId = previousIdRef.current;
    previousIdRef.current = newestId;
    const isFirstReply = previousId === undefined;
    if (!isFirstReply && newestId && newestId !== previousId) void refreshQueries();
  }, [newestId]);

  return null;
}
