import type { ReactNode } from 'react';

import { CashReceiptPage } from '~/view/cash-receipt';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function CashReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <CashReceiptPage />
    </RequireAccess>
  );
}
