import type { OrderStatus } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { ChipGroup, useCommonMessages } from '~/shared/ui';

import { useDashboard } from '../api/useDashboard';
import { useMessages } from '../model/messages';

interface StatusChipsProps<Status> {
  /** Undefined stands for every status. */
  statuses: readonly Status[];
  value: Status;
  onChange: (status: Status) => void;
}

/** Filters orders by status, and shows the count of each open status. */
export function StatusChips<Status extends OrderStatus | undefined>({
  statuses,
  ...selection
}: StatusChipsProps<Status>): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const orderCounts = useDashboard().data?.orderCounts ?? {};

  function getLabel(status: OrderStatus | undefined): string {
    if (!status) return common('all');
    return orderCounts[status] ? `${t(status)} · ${orderCounts[status]}` : t(status);
  }

  return (
    <ChipGroup
      {...selection}
      label={t('orders')}
      layout="scroll"
      options={statuses.map((value) => ({ value, label: getLabel(value) }))}
    />
  );
}
