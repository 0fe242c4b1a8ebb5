import type { ReactNode } from 'react';

import { TransferReceiptPage } from '~/view/transfer-receipt';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function TransferReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <TransferReceiptPage />
    </RequireAccess>
  );
}
