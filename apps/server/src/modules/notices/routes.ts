import { noticeEndpoints } from '@qamariya/contracts/notices';

import { defineRoute, type Route } from '#platform';

import { countUnreadNotices, listNotices } from './inbox';
import { getInboxState, markNoticesRead, updatePreference } from './inbox-state';

export const routes: Route[] = [
  defineRoute(noticeEndpoints.list, listNotices),
  defineRoute(noticeEndpoints.getUnreadCount, countUnreadNotices),
  defineRoute(noticeEndpoints.markRead, async (request) => {
    await markNoticesRead(request);
    return {};
  }),
  defineRoute(noticeEndpoints.getPreferences, async ({ context, session }) => {
    const { mutedKinds } = await getInboxState(context.db, session.userId);
    return { mutedKinds };
  }),
  defineRoute(noticeEndpoints.updatePreference, updatePreference),
];
