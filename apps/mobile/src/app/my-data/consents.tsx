import type { ReactNode } from 'react';

import { ConsentsPage } from '~/view/my-data/ui/ConsentsPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ConsentsRoute(): ReactNode {
  return (
    <RequireAccess>
      <ConsentsPage />
    </RequireAccess>
  );
}
