import type { ReactNode } from 'react';

import { OrderPage } from '~/view/order';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function OrderRoute(): ReactNode {
  return (
    <RequireAccess>
      <OrderPage />
    </RequireAccess>
  );
}
