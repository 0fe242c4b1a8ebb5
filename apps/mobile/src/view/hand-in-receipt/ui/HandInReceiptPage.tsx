import { courierCashEndpoints } from '@qamariya/contracts/delivery';
import { formatReference } from '@qamariya/contracts/text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBranchMessages } from '~/entity/branch';
import { useCashMovementLabels } from '~/entity/courier';
import { useDeliveryMessages } from '~/entity/delivery';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Screen, useCommonMessages } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';

export function HandInReceiptPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const branchText = useBranchMessages();
  const deliveryText = useDeliveryMessages();
  const getLabel = useCashMovementLabels();
  const { formatDateTime, formatMoney } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(courierCashEndpoints.getReceipt, { params: { id } });
  const handIn = query.data;

  if (!handIn)
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );
  return (
    <ReceiptScreen
      receipt={{
        outcome: 'success',
        title: getLabel(handIn.kind),
        amount: -handIn.amount,
        currency: 'YER',
        rows: [
          { label: deliveryText('courier'), value: handIn.courierName },
          { label: branchText('branch'), value: handIn.branchName },
          { label: t('remaining'), value: formatMoney(handIn.cashInHand) },
          { label: common('date'), value: formatDateTime(handIn.createdAt) },
          { label: common('reference'), value: formatReference(handIn.id) },
        ],
      }}
    />
  );
}
