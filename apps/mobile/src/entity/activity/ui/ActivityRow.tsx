import type { ActivityItem, ActivityStatus } from '@qamariya/contracts/activity';
import { buildPath } from '@qamariya/contracts/http';
import { isolateText } from '@qamariya/contracts/language';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import type { ForegroundTone } from '~/shared/theme';
import { Amount, ListRow, Text } from '~/shared/ui';

import { ACTIVITY_APPEARANCE } from '../model/appearance';
import { useActivityStatusLabels, useActivityTitles } from '../model/messages';

const STATUS_TONES: Record<ActivityStatus, ForegroundTone> = {
  pending: 'sky',
  completed: 'brand',
  cancelled: 'muted',
  failed: 'ruby',
};

interface ActivityRowProps {
  item: ActivityItem;
  /** Replaces opening the movement's own screen. */
  onPress?: () => void;
}

export function ActivityRow({ item, onPress }: ActivityRowProps): ReactNode {
  const getTitle = useActivityTitles();
  const getStatusLabel = useActivityStatusLabels();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const { icon, tone, path } = ACTIVITY_APPEARANCE[item.kind];
  const isVoid = item.status === 'cancelled' || item.status === 'failed';
  const amountTone = item.amount > 0 ? 'brand' : 'ink';

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getTitle(item.kind, { name: isolateText(item.counterparty ?? '', language) })}
      subtitle={formatRecent(item.createdAt)}
      onPress={onPress ?? (() => router.push(buildPath(path, item)))}
      trailing={
        <View className="items-end">
          <Amount
            amount={item.amount}
            currency={item.currency}
            signed
            tone={isVoid ? 'muted' : amountTone}
            className={isVoid ? 'line-through' : undefined}
          />
          {item.status !== 'completed' && (
            <Text variant="caption" weight="semibold" tone={STATUS_TONES[item.status]}>
              {getStatusLabel(item.status)}
            </Text>
          )}
        </View>
      }
    />
  );
}
