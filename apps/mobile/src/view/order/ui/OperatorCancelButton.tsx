import type { Order } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';

import { OperatorCancelSheet, useOrderMessages } from '~/entity/order';
import { Button } from '~/shared/ui';

export function OperatorCancelButton({ order }: { order: Order }): ReactNode {
  const orderText = useOrderMessages();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={orderText('operatorCancel')}
        variant="danger"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OperatorCancelSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
