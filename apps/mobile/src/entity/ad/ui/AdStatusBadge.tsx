import type { Ad, AdEndCause } from '@qamariya/contracts/ads';
import { getAdenDate, MINUTE_MS } from '@qamariya/contracts/time';
import type { ReactNode } from 'react';

import { defineMessages } from '~/shared/i18n';
import { useNow } from '~/shared/lib';
import type { Tone } from '~/shared/theme';
import { Badge } from '~/shared/ui';

type DisplayStatus = 'pending' | 'scheduled' | 'live' | AdEndCause;

const useLabels = defineMessages<DisplayStatus>({
  pending: { en: 'In review', ar: 'قيد المراجعة' },
  scheduled: { en: 'Scheduled', ar: 'بانتظار موعده' },
  live: { en: 'Live', ar: 'يُعرض الآن' },
  reject: { en: 'Rejected', ar: 'مرفوض' },
  stop: { en: 'Stopped', ar: 'متوقف' },
  remove: { en: 'Taken down', ar: 'أوقفته الإدارة' },
  expire: { en: 'Ended', ar: 'انتهى' },
  exhaust: { en: 'Budget used', ar: 'نفدت ميزانيته' },
});

const TONES: Record<DisplayStatus, Tone> = {
  pending: 'amber',
  scheduled: 'sky',
  live: 'brand',
  reject: 'ruby',
  stop: 'ink',
  remove: 'ruby',
  expire: 'ink',
  exhaust: 'ink',
};

function getDisplayStatus({ status, endCause, start }: Ad, today: string): DisplayStatus {
  if (endCause) return endCause;
  if (status === 'pending') return 'pending';
  return start > today ? 'scheduled' : 'live';
}

export function AdStatusBadge({ ad }: { ad: Ad }): ReactNode {
  const getLabel = useLabels();
  const status = getDisplayStatus(ad, getAdenDate(new Date(useNow(MINUTE_MS))));
  return <Badge label={getLabel(status)} tone={TONES[status]} />;
}
