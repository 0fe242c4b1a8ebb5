import type { ReactNode } from 'react';

import { InventoryPage } from '~/view/shop-inventory';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function InventoryRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <InventoryPage />
    </RequireAccess>
  );
}
