import {
  CASH_OPERATION_NAMES,
  cashDeskEndpoints,
  type CashOperation,
  type CashOperationType,
} from '@qamariya/contracts/cash-desk';
import { buildPath, type Wire } from '@qamariya/contracts/http';
import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CASH_STATUS_APPEARANCE, useCashStatusLabels } from '~/entity/cash-operation';
import { useEndpointList } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import { Amount, EmptyState, type IconComponent, ListRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { TELLER_RECEIPT_PATH } from '../model/paths';

const ICONS: Record<CashOperationType, IconComponent> = {
  deposit: ArrowDownToLine,
  reversal: Undo,
  withdrawal: Banknote,
  pickup: HandCoins,
};

function OperationRow({
  operation,
}: {
  operation: CashOperation & { customerName: string };
}): ReactNode {
  const language = useLanguage();
  const getStatusLabel = useCashStatusLabels();
  const { formatRecent } = useFormatters();
  const { type, status, amount, currency, customerName, effectiveAt } = operation;
  const isCashIn = type === 'deposit';

  return (
    <ListRow
      icon={ICONS[type]}
      tone={isCashIn ? 'brand' : 'amber'}
      title={customerName}
      subtitle={`${CASH_OPERATION_NAMES[type][language]} · ${formatRecent(effectiveAt)}`}
      onPress={() => router.push(buildPath(TELLER_RECEIPT_PATH, operation))}
      trailing={
        <View className="items-end">
          <Amount
            amount={isCashIn ? amount : -amount}
            currency={currency}
            signed
            tone={status === 'completed' ? 'ink' : 'muted'}
          />
          {status !== 'completed' && (
            <Text variant="caption" weight="semibold" tone={CASH_STATUS_APPEARANCE[status].tone}>
              {getStatusLabel(status)}
            </Text>
          )}
        </View>
      }
    />
  );
}

interface OperationListProps {
  filter: Wire<typeof cashDeskEndpoints.listOperations.query>;
  header: ReactNode;
}

export function OperationList({ filter, header }: OperationListProps): ReactNode {
  const t = useMessages();
  return (
    <PagedList
      query={useEndpointList(cashDeskEndpoints.listOperations, { query: filter })}
      header={header}
      getKey={(operation) => operation.id}
      renderItem={(operation) => <OperationRow operation={operation} />}
      empty={<EmptyState title={t('noOperations')} message={t('noOperationsHint')} />}
    />
  );
}
