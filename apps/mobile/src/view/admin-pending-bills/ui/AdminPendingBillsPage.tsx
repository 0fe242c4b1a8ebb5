import { pendingBillsQueue } from '@qamariya/contracts/billing';
import type { EndpointReply } from '@qamariya/contracts/http';
import { formatReference } from '@qamariya/contracts/text';
import Copy from 'lucide-react-native/icons/copy';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';

import { formatAccountNo, useProviderMessages } from '~/entity/provider';
import { copyText } from '~/shared/device';
import { useFormatters } from '~/shared/i18n';
import { Amount, Banner, Button, Card, DetailRow, useCommonMessages } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';

function CaseDetails({
  id,
  status,
  createdAt,
  details,
}: EndpointReply<typeof pendingBillsQueue.get>): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const labels = useProviderMessages();
  const { formatDateTime, formatRecent } = useFormatters();
  const { payerName, accountNo, bundleName, providerRef, checkCount, lastReply, nextCheckAt } =
    details;
  const isOpen = status === 'pending';

  return (
    <>
      {isOpen && <Banner tone="amber" message={t('instructions')} />}
      <Card>
        <DetailRow label={common('amount')} emphasized>
          <Amount amount={details.amount} />
        </DetailRow>
        <DetailRow label={t('payer')}>{payerName}</DetailRow>
        <DetailRow label={labels('number')}>{formatAccountNo(accountNo)}</DetailRow>
        {bundleName !== null && <DetailRow label={labels('bundle')}>{bundleName}</DetailRow>}
        <DetailRow label={common('date')}>{formatDateTime(createdAt)}</DetailRow>
        <DetailRow label={common('reference')}>{formatReference(id)}</DetailRow>
        {providerRef !== null && <DetailRow label={labels('providerRef')}>{providerRef}</DetailRow>}
      </Card>
      {isOpen && (
        <Card tone="ink">
          <DetailRow label={t('checkCount')}>{String(checkCount)}</DetailRow>
          <DetailRow label={t('lastReply')}>{t(lastReply ?? 'no_reply')}</DetailRow>
          <DetailRow label={t('nextCheck')}>{formatRecent(nextCheckAt)}</DetailRow>
        </Card>
      )}
      <Button label={t('copyId')} icon={Copy} variant="text" compact onPress={() => copyText(id)} />
    </>
  );
}

export function AdminPendingBillsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={pendingBillsQueue}
      icon={FileClock}
      searchLabel={t('search')}
      getActionLabels={() => ({
        approve: t('markPaid'),
        reject: t('refund'),
        confirmRejection: t('refund'),
      })}
      renderDetails={(reviewCase) => <CaseDetails {...reviewCase} />}
    />
  );
}
