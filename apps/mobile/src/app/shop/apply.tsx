import type { ReactNode } from 'react';

import { ShopApplicationPage } from '~/view/shop-application';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopApplicationRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <ShopApplicationPage />
    </RequireAccess>
  );
}
