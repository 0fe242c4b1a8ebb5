import type { Money } from '@qamariya/contracts/money';
import type { Voucher } from '@qamariya/contracts/remittances';
import type { ReactNode } from 'react';

import { BranchList } from '~/entity/branch';
import { TrackingCode, useRemittanceLabels } from '~/entity/remittance';
import { Banner, Section } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';

export function VoucherScreen({
  voucher,
  amount,
  currency,
}: Money & { voucher: Voucher }): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  return (
    <ReceiptScreen
      receipt={{
        outcome: 'pending',
        title: t('voucher'),
        amount,
        currency,
        rows: [
          { label: getLabel('receiver'), value: voucher.receiverName },
          { label: t('where'), value: t('anyBranch') },
          { label: t('bring'), value: t('receiverId') },
        ],
      }}
      highlight={<TrackingCode code={voucher.trackingCode} />}
      highlightText={`${getLabel('trackingCode')}: ${voucher.trackingCode}`}
      notice={
        voucher.reason === 'not_receiver' && <Banner tone="amber" message={t('notReceiver')} />
      }>
      <Section title={t('branches')}>
        <BranchList />
      </Section>
    </ReceiptScreen>
  );
}
