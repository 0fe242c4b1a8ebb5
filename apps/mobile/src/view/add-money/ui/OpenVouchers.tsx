import { cashEndpoints, type CustomerReceipt } from '@qamariya/contracts/cash-desk';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { cacheReceipt } from '~/entity/cash-operation';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

function openVoucher(withdrawal: CustomerReceipt): void {
  cacheReceipt(withdrawal);
  router.push(`/cash/${withdrawal.id}`);
}

/** The list is persisted, so a voucher can be shown at a branch without a connection. */
export function OpenVouchers(): ReactNode {
  const t = useMessages();
  const { formatMoney, formatRecent } = useFormatters();
  const withdrawals =
    useEndpointQuery(cashEndpoints.listOpenWithdrawals, {}, { persist: true }).data?.items ?? [];
  if (withdrawals.length === 0) return null;

  return (
    <Section title={t('openVouchers')}>
      {withdrawals.map((withdrawal) => (
        <ListRow
          key={withdrawal.id}
          icon={Ticket}
          tone="brand"
          title={formatMoney(withdrawal.amount, withdrawal.currency)}
          subtitle={
            withdrawal.voucher &&
            t('validUntilTime', { time: formatRecent(withdrawal.voucher.expiresAt) })
          }
          onPress={() => openVoucher(withdrawal)}
        />
      ))}
    </Section>
  );
}
