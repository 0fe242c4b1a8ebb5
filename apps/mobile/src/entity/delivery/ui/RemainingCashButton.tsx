import type { Shortfall } from '@qamariya/contracts/delivery';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { Button, showToast, useCommonMessages } from '~/shared/ui';

import { useDeliveryMessages } from '../model/messages';
import { CashAmountSheet } from './CashAmountSheet';

function RemainingCashSheet({
  shortfall,
  onClose,
}: {
  shortfall: Shortfall;
  onClose: () => void;
}): ReactNode {
  const t = useDeliveryMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  // Fixed when the sheet opens, so that a retry after a lost reply sends the same total.
  const [{ orderId, total, codCollected }] = useState(shortfall);
  const update = useEndpointMutation(orderEndpoints.update, {
    onSuccess: () => showToast(t('restRecorded')),
    onDone: onClose,
  });

  return (
    <CashAmountSheet
      title={t('recordRest')}
      label={t('restAmount')}
      hint={t('restHint', { collected: formatMoney(codCollected), total: formatMoney(total) })}
      confirmLabel={common('confirm')}
      initialAmount={total - codCollected}
      maxAmount={total - codCollected}
      action={update}
      onSubmit={(amount) =>
        update.mutate({
          params: { id: orderId },
          body: { status: 'delivered', codCollected: codCollected + amount },
        })
      }
      onClose={onClose}
    />
  );
}

/** Records more cash for an order that was delivered short. */
export function RemainingCashButton({ shortfall }: { shortfall: Shortfall }): ReactNode {
  const t = useDeliveryMessages();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('recordRest')} compact onPress={() => setIsOpen(true)} />
      {isOpen && <RemainingCashSheet shortfall={shortfall} onClose={() => setIsOpen(false)} />}
    </>
  );
}
