import type { KycStatus } from '@qamariya/contracts/identity';
import type { ReactNode } from 'react';

import type { Tone } from '~/shared/theme';
import { Badge } from '~/shared/ui';

import { useMessages } from '../model/messages';

const TONES: Record<KycStatus, Tone> = {
  pending_kyc: 'amber',
  verified: 'brand',
  rejected: 'ruby',
};

export function KycBadge({ status }: { status: KycStatus }): ReactNode {
  const t = useMessages();
  return <Badge label={t(status)} tone={TONES[status]} />;
}
