import type { ReactNode } from 'react';

import { ShopDashboardPage } from '~/view/shop-dashboard';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopDashboardRoute(): ReactNode {
  return (
    <RequireAccess>
      <ShopDashboardPage />
    </RequireAccess>
  );
}
