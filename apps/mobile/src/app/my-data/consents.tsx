import type { ReactNode } from 'react';

import { ConsentsPage } from '~/view/consents';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ConsentsRoute(): ReactNode {
  return (
    <RequireAccess>
      <ConsentsPage />
    </RequireAccess>
  );
}
