import type { ReactNode } from 'react';

import { BillsPage } from '~/view/bills';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function BillsRoute(): ReactNode {
  return (
    <RequireAccess>
      <BillsPage />
    </RequireAccess>
  );
}
