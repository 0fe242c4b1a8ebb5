import type { ReactNode } from 'react';

import { TransferPage } from '~/view/transfer';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function TransferRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <TransferPage />
    </RequireAccess>
  );
}
