import {
  type PartnerRemittance,
  partnerRemittanceQueue,
} from '@qamariya/contracts/partner-network';
import { isOpenStatus } from '@qamariya/contracts/remittances';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner, ListRow } from '~/shared/ui';
import { INBOUND_PATH, RemittanceDetails } from '~/widget/partner-remittance';
import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';

const LATE_PAYOUT_MESSAGES = {
  open: 'disputeOpen',
  accepted: 'disputeAccepted',
  rejected: 'disputeRejected',
} as const;

function CaseNote({ remittance }: { remittance: PartnerRemittance }): ReactNode {
  const t = useMessages();
  const { disputeStatus, status, cancelRequestedAt, isTracked } = remittance;

  if (disputeStatus !== null) {
    const lateFailureKey = disputeStatus === 'open' ? 'failureOpen' : 'failureRejected';
    const messageKey = status === 'paid' ? lateFailureKey : LATE_PAYOUT_MESSAGES[disputeStatus];
    return <Banner tone="amber" icon={TriangleAlert} message={t(messageKey)} />;
  }
  if (!isOpenStatus(status)) return null;
  if (cancelRequestedAt !== null)
    return <Banner tone="amber" icon={TriangleAlert} message={t('cancelRequested')} />;
  return isTracked && <Banner tone="sky" message={t('tracked')} />;
}

export function OutboundQueuePage(): ReactNode {
  const t = useMessages();

  function getActionLabels({ status, disputeStatus, cancelRequestedAt }: PartnerRemittance): {
    approve: string;
    reject: string;
  } {
    if (status === 'paid') return { approve: t('acceptFailure'), reject: t('rejectFailure') };
    if (disputeStatus === 'open') return { approve: t('acceptPayout'), reject: t('rejectPayout') };

    const reject = t(cancelRequestedAt === null ? 'refund' : 'confirmCancellation');
    if (status === 'created') return { approve: t('markSent'), reject };
    return { approve: t(status === 'sent' ? 'markAvailable' : 'markPaid'), reject };
  }

  return (
    <ReviewQueue
      queue={partnerRemittanceQueue}
      icon={ArrowUpRight}
      searchLabel={t('search')}
      header={
        <ListRow
          icon={ArrowDownLeft}
          tone="brand"
          title={t('inbound')}
          subtitle={t('inboundHint')}
          onPress={() => router.push(INBOUND_PATH)}
        />
      }
      getActionLabels={({ details }) => getActionLabels(details)}
      renderDetails={({ details }) => (
        <>
          <CaseNote remittance={details} />
          <RemittanceDetails remittance={details} />
        </>
      )}
    />
  );
}
