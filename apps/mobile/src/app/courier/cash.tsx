import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { CourierCashPage } from '~/view/courier-cash';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./hand-ins/[id]'));

export default function CourierCashRoute(): ReactNode {
  return (
    <RequireAccess>
      <CourierCashPage />
    </RequireAccess>
  );
}
