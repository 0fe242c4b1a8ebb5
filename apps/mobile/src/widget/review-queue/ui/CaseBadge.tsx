import type { CaseStatus } from '@qamariya/contracts/queues';
import type { ReactNode } from 'react';

import type { Tone } from '~/shared/theme';
import { Badge } from '~/shared/ui';

import { useMessages } from '../model/messages';

const TONES: Record<CaseStatus, Tone> = { pending: 'amber', approved: 'brand', rejected: 'ruby' };

export function CaseBadge({ status }: { status: CaseStatus }): ReactNode {
  const t = useMessages();
  return <Badge label={t(status)} tone={TONES[status]} />;
}
