import type { ReactNode } from 'react';

import { preloadRoute, RemountOnParam } from '~/shared/lib';
import { TransferPage } from '~/view/transfer';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./transfers/[id]'));

export default function TransferRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <RemountOnParam name="phone">
        <TransferPage />
      </RemountOnParam>
    </RequireAccess>
  );
}
