import { cashEndpoints } from '@qamariya/contracts/cash-desk';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CASH_STATUS_APPEARANCE, useCashReceiptText } from '~/entity/cash-operation';
import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen, Text } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';
import { VoucherScreen } from './VoucherScreen';

const POLL_INTERVAL_MS = 5000;

export function CashReceiptPage(): ReactNode {
  const t = useMessages();
  const { getTitle, listRows } = useCashReceiptText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(
    cashEndpoints.getReceipt,
    { params: { id } },
    { persist: true, getPollInterval: (reply) => reply?.status === 'pending' && POLL_INTERVAL_MS }
  );
  const receipt = query.data;

  if (!receipt)
    return (
      <Screen title={t('receipt')}>
        <QueryView query={query} />
      </Screen>
    );
  if (receipt.voucher) return <VoucherScreen withdrawal={receipt} voucher={receipt.voucher} />;

  const { status, amount, currency } = receipt;
  const isRefunded = status === 'cancelled' || status === 'expired';
  return (
    <ReceiptScreen
      receipt={{
        outcome: CASH_STATUS_APPEARANCE[status].outcome,
        title: getTitle(receipt),
        amount,
        currency,
        rows: listRows(receipt),
      }}>
      {(isRefunded || status === 'pending') && (
        <Text variant="small" tone="muted" align="center">
          {t(isRefunded ? 'refunded' : 'pendingDeposit')}
        </Text>
      )}
    </ReceiptScreen>
  );
}
