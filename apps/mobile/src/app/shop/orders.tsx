import type { ReactNode } from 'react';

import { ShopOrdersPage } from '~/view/shop-orders';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopOrdersRoute(): ReactNode {
  return (
    <RequireAccess>
      <ShopOrdersPage />
    </RequireAccess>
  );
}
