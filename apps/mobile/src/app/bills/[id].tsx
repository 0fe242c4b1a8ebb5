import type { ReactNode } from 'react';

import { BillReceiptPage } from '~/view/bill-receipt';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function BillReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <BillReceiptPage />
    </RequireAccess>
  );
}
