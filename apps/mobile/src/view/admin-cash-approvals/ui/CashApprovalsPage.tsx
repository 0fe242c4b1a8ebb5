import { cashApprovalsQueue, type TellerReceipt } from '@qamariya/contracts/cash-desk';
import { buildPath } from '@qamariya/contracts/http';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';

import { Amount, Banner, Button, Card, DetailRow, Divider } from '~/shared/ui';
import { TELLER_RECEIPT_PATH, useTellerReceipt } from '~/widget/cash-desk';
import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';

function CaseDetails({ operation }: { operation: TellerReceipt }): ReactNode {
  const t = useMessages();
  // The queue's screen already shows the reason and the status badge.
  const { rows } = useTellerReceipt({ ...operation, reason: null });
  const plainRows = rows.filter(({ value, tone }) => value && !tone);
  const { status, amount, currency, depositId, involvesCaller } = operation;

  return (
    <>
      {status === 'pending' && involvesCaller && (
        <Banner tone="amber" message={t('awaitingSecondOperator')} />
      )}
      <Card>
        <Amount amount={amount} currency={currency} variant="title" adjustsFontSizeToFit />
        <Divider />
        {plainRows.map(({ label, value }) => (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ))}
      </Card>
      {depositId !== null && (
        <Button
          label={t('openDeposit')}
          variant="neutral"
          compact
          className="self-start"
          onPress={() => router.push(buildPath(TELLER_RECEIPT_PATH, { id: depositId }))}
        />
      )}
    </>
  );
}

export function CashApprovalsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={cashApprovalsQueue}
      icon={Banknote}
      searchLabel={t('search')}
      renderDetails={({ details }) => <CaseDetails operation={details} />}
      getActionLabels={({ details }) =>
        details.involvesCaller ? { approve: null, reject: null } : {}
      }
    />
  );
}
