import type { ReactNode } from 'react';

import { CourierHistoryPage } from '~/view/courier-history';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function CourierHistoryRoute(): ReactNode {
  return (
    <RequireAccess>
      <CourierHistoryPage />
    </RequireAccess>
  );
}
