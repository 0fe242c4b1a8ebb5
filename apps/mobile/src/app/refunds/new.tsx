import type { ReactNode } from 'react';

import { RefundRequestPage } from '~/view/refund-request';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function RefundRequestRoute(): ReactNode {
  return (
    <RequireAccess>
      <RefundRequestPage />
    </RequireAccess>
  );
}
