import type { ReactNode } from 'react';

import { ShopSettingsPage } from '~/view/shop-settings';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopSettingsRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <ShopSettingsPage />
    </RequireAccess>
  );
}
