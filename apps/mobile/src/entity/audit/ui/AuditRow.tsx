import type { AuditEntry } from '@qamariya/contracts/audit';
import { isolateText } from '@qamariya/contracts/language';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { useIsWide } from '~/shared/lib';
import { Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** A detail takes the direction of its own first letter, and "3 → 5" stays left to right. */
function isolateDetail(detail: string): string {
  return `\u2068${detail}\u2069`;
}

export function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const isWide = useIsWide();
  const { formatRecent } = useFormatters();
  const { summary, detail, operatorName, subjectName, subjectUserId, operatorId } = entry;

  return (
    <Touchable
      onPress={() => router.navigate(`/admin/customers?customer=${subjectUserId ?? operatorId}`)}
      className={clsx('border-b border-ink-100 py-3', isWide ? 'flex-row gap-4' : 'gap-1')}>
      <View className={clsx(isWide && 'flex-1')}>
        <Text variant="small" weight="semibold">
          {summary}
        </Text>
        {detail ? <Text variant="small">{isolateDetail(detail)}</Text> : null}
        {subjectName ? (
          <Text variant="small" tone="brand">
            {t('customer', { name: isolateText(subjectName, language) })}
          </Text>
        ) : null}
      </View>
      <View className={clsx(isWide ? 'w-56' : 'flex-row flex-wrap justify-between gap-x-3')}>
        <Text variant="caption" tone="muted">
          {t('operator', { name: isolateText(operatorName, language) })}
        </Text>
        <Text variant="caption" tone="muted">
          {formatRecent(entry.createdAt)}
        </Text>
      </View>
    </Touchable>
  );
}
