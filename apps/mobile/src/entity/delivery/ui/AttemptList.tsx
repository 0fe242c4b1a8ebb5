import { type Attempt, ATTEMPT_REASON_TEXTS, type JobStage } from '@qamariya/contracts/delivery';
import { isolateText } from '@qamariya/contracts/language';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Banner, Icon, Text } from '~/shared/ui';

import { useDeliveryMessages } from '../model/messages';

export function AttemptList({
  attempts,
  stage,
}: {
  attempts: readonly Attempt[];
  stage: JobStage | null;
}): ReactNode {
  const t = useDeliveryMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const nextAttemptAt = stage === 'in_transit' ? attempts.at(-1)?.nextAttemptAt : null;

  return (
    <>
      {attempts.map(({ reason, note, createdAt }, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="w-11 items-center">
            <Icon icon={CircleX} size={20} tone="ruby" />
          </View>
          <View className="flex-1">
            <Text variant="small" weight="semibold">
              {t('attempt', { number: index + 1, reason: ATTEMPT_REASON_TEXTS[reason][language] })}
            </Text>
            <Text variant="caption" tone="muted">
              {formatRecent(createdAt)}
              {note !== '' && ` · ${isolateText(note, language)}`}
            </Text>
          </View>
        </View>
      ))}
      {nextAttemptAt ? (
        <Banner
          tone="sky"
          icon={CalendarClock}
          message={t('nextAttempt', { time: formatRecent(nextAttemptAt) })}
        />
      ) : null}
    </>
  );
}
