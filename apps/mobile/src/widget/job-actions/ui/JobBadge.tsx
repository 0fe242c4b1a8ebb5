import type { ReactNode } from 'react';

import type { LocalJob } from '~/entity/courier';
import { StageBadge } from '~/entity/delivery';
import { Badge } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function JobBadge({ job }: { job: LocalJob }): ReactNode {
  const t = useMessages();
  return job.hasUnsentReports ? (
    <Badge label={t('waitingToSend')} tone="amber" />
  ) : (
    <StageBadge stage={job.stage} />
  );
}
