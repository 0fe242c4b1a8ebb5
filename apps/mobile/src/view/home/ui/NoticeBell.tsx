import { noticeEndpoints } from '@qamariya/contracts/notices';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { IconButton } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function NoticeBell(): ReactNode {
  const t = useMessages();
  const unreadCount = useEndpointQuery(noticeEndpoints.getUnreadCount, {}).data?.unreadCount;
  return (
    <IconButton
      icon={Bell}
      label={t('notices')}
      count={unreadCount}
      onPress={() => router.push('/notices')}
    />
  );
}
