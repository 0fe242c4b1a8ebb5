import type { ReactNode } from 'react';

import { OrderPlacedPage } from '~/view/order-placed';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function OrderPlacedRoute(): ReactNode {
  return (
    <RequireAccess>
      <OrderPlacedPage />
    </RequireAccess>
  );
}
