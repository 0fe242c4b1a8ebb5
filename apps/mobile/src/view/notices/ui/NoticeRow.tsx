import type { InboxNotice } from '@qamariya/contracts/notices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NOTICE_APPEARANCE } from '~/entity/notice';
import { useFormatters } from '~/shared/i18n';
import { IconBadge, Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function NoticeRow({ notice }: { notice: InboxNotice }): ReactNode {
  const t = useMessages();
  const { formatRecent } = useFormatters();

  return (
    <Touchable onPress={() => router.navigate(notice.path)} className="flex-row gap-3 py-2.5">
      <IconBadge {...NOTICE_APPEARANCE[notice.kind]} />
      <View className="flex-1 gap-0.5">
        <Text variant="small" weight={notice.isRead ? 'regular' : 'semibold'}>
          {notice.text}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted">
            {formatRecent(notice.createdAt)}
          </Text>
          {!notice.isRead && (
            <Text variant="caption" weight="semibold" tone="brand">
              {t('unread')}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
