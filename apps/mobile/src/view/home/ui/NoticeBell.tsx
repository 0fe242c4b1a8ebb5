import { noticeEndpoints } from '@qamariya/contracts/notices';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { IconButton } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function NoticeBell(): ReactNode {
  const t = useMessages();
  const { data } = useEndpointQuery(
    noticeEndpoints.getUnreadCount,
    {},
    { getPollInterval: () => MINUTE_MS }
  );
  return (
    <IconButton
      icon={Bell}
      label={t('notices')}
      count={data?.unreadCount}
      onPress={() => router.push('/notices')}
    />
  );
}
