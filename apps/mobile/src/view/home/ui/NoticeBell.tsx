import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { IconButton } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { useUnreadCount } from '../model/useUnreadCount';

export function NoticeBell(): ReactNode {
  const t = useMessages();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={t('notices')}
      count={unreadCount}
      onPress={() => router.push('/notices')}
    />
  );
}
