import type { ReactNode } from 'react';

import { ShopOrdersPage } from '~/view/shop-dashboard/ui/ShopOrdersPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopOrdersRoute(): ReactNode {
  return (
    <RequireAccess>
      <ShopOrdersPage />
    </RequireAccess>
  );
}
