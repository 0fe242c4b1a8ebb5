import type { Order } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { ReasonSheet } from '~/shared/form';
import { showToast } from '~/shared/ui';

import { useOrderUpdate } from '../api/orders';
import { useOrderMessages } from '../model/messages';

interface OperatorCancelSheetProps {
  order: Pick<Order, 'id' | 'number'>;
  onClose: () => void;
}

export function OperatorCancelSheet({ order, onClose }: OperatorCancelSheetProps): ReactNode {
  const t = useOrderMessages();
  const { id, number } = order;
  const cancellation = useOrderUpdate(() => {
    showToast(t('operatorCancelled', { number }));
    onClose();
  });

  return (
    <ReasonSheet
      title={t('order', { number })}
      hint={t('operatorCancelHint')}
      confirmLabel={t('operatorCancel')}
      action={cancellation}
      onSubmit={(reason) =>
        cancellation.mutate({ params: { id }, body: { status: 'cancelled', reason } })
      }
      onClose={onClose}
    />
  );
}
