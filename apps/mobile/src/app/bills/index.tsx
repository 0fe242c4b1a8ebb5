import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { BillsPage } from '~/view/bills';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./[id]'));

export default function BillsRoute(): ReactNode {
  return (
    <RequireAccess>
      <BillsPage />
    </RequireAccess>
  );
}
