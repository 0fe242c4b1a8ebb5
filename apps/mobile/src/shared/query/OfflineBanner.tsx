import { getAdenDate } from '@qamariya/contracts/time';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { Banner, Text } from '~/shared/ui';

import { useMessages } from './messages';

/** Renders nothing while online. `updatedAt` is the `dataUpdatedAt` of the data on screen. */
export function OfflineBanner({ updatedAt = 0 }: { updatedAt?: number }): ReactNode {
  const t = useMessages();
  const { formatTime, formatRecent } = useFormatters();
  if (useIsOnline()) return null;

  const isToday = getAdenDate(new Date(updatedAt)) === getAdenDate(new Date());
  const time = isToday ? formatTime(updatedAt) : formatRecent(updatedAt);
  return (
    <Banner
      tone="amber"
      icon={WifiOff}
      message={t('offline')}
      trailing={
        updatedAt > 0 && (
          <Text variant="caption" tone="amber" align="end" className="max-w-[50%]">
            {t('lastUpdated', { time })}
          </Text>
        )
      }
    />
  );
}
