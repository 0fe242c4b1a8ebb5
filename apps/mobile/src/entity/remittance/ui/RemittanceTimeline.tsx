import type { RemittanceProgress } from '@qamariya/contracts/remittances';
import type { ReactNode } from 'react';

import { useFormatters } from '~/shared/i18n';
import { Timeline } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { listMilestones } from '../model/milestones';

export function RemittanceTimeline({ remittance }: { remittance: RemittanceProgress }): ReactNode {
  const t = useMessages();
  const { formatRecent } = useFormatters();
  const steps = listMilestones(remittance).map(({ name, state, reachedAt }) => ({
    label: t(name),
    state,
    note: reachedAt && formatRecent(reachedAt),
  }));
  return <Timeline steps={steps} />;
}
