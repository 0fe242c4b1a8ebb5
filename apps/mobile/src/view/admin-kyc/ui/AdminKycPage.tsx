import { kycQueue } from '@qamariya/contracts/verification';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';
import { KycCase } from './KycCase';

export function AdminKycPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={kycQueue}
      icon={UserRound}
      searchLabel={t('search')}
      renderDetails={(reviewCase, onDecided) => (
        <KycCase reviewCase={reviewCase} onDecided={onDecided} />
      )}
    />
  );
}
