import type { ReactNode } from 'react';

import { ShopSalesPage } from '~/view/shop-sales';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopSalesRoute(): ReactNode {
  return (
    <RequireAccess>
      <ShopSalesPage />
    </RequireAccess>
  );
}
