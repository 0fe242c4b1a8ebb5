import type { JobStage } from '@qamariya/contracts/delivery';
import type { ReactNode } from 'react';

import type { Tone } from '~/shared/theme';
import { Badge } from '~/shared/ui';

import { useDeliveryMessages } from '../model/messages';

export const STAGE_TONES: Record<JobStage, Tone> = {
  unassigned: 'ink',
  assigned: 'amber',
  in_transit: 'sky',
  awaiting_confirmation: 'amber',
  returning: 'ruby',
  closed: 'brand',
};

export function StageBadge({ stage }: { stage: JobStage }): ReactNode {
  const t = useDeliveryMessages();
  return <Badge label={t(stage)} tone={STAGE_TONES[stage]} />;
}
