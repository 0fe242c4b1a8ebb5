import type { ReactNode } from 'react';

import { BundleReceiptPage } from '~/view/bill-receipt';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function BundleReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <BundleReceiptPage />
    </RequireAccess>
  );
}
