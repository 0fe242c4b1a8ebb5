import type { ReactNode } from 'react';

import { MyOrdersPage } from '~/view/orders';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function MyOrdersRoute(): ReactNode {
  return (
    <RequireAccess>
      <MyOrdersPage />
    </RequireAccess>
  );
}
