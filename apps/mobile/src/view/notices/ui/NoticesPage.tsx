import { noticeEndpoints } from '@qamariya/contracts/notices';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useEffect } from 'react';

import { callEndpoint, updateEndpointData, useEndpointList, useIsOnline } from '~/shared/api';
import { PagedList } from '~/shared/query';
import { EmptyState, IconButton, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { NoticeRow } from './NoticeRow';

/** The list is not refetched, so new notices stay highlighted while the user reads them. */
async function markNoticesRead(newestId: string): Promise<void> {
  await callEndpoint(noticeEndpoints.markRead, { body: { newestId } });
  updateEndpointData(noticeEndpoints.getUnreadCount, {}, (reply) => ({ ...reply, unreadCount: 0 }));
}

export function NoticesPage(): ReactNode {
  const t = useMessages();
  const isOnline = useIsOnline();
  const notices = useEndpointList(noticeEndpoints.list, {}, { persist: true });
  const newestUnreadId = notices.data?.find((notice) => !notice.isRead)?.id;

  useEffect(() => {
    // After a lost connection, this runs again when the app is back online.
    if (newestUnreadId && isOnline) markNoticesRead(newestUnreadId).catch(() => undefined);
  }, [newestUnreadId, isOnline]);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => router.push('/notices/settings')}
        />
      }>
      <PagedList
        query={notices}
        getKey={(notice) => notice.id}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        empty={<EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
