import type { ReactNode } from 'react';

import { CourierCashPage } from '~/view/courier-cash';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function CourierCashRoute(): ReactNode {
  return (
    <RequireAccess>
      <CourierCashPage />
    </RequireAccess>
  );
}
