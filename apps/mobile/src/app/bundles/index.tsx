import type { ReactNode } from 'react';

import { BundlesPage } from '~/view/bills';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function BundlesRoute(): ReactNode {
  return (
    <RequireAccess>
      <BundlesPage />
    </RequireAccess>
  );
}
