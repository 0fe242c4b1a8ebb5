import type { ReactNode } from 'react';

import { DevicesPage } from '~/view/devices';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function DevicesRoute(): ReactNode {
  return (
    <RequireAccess>
      <DevicesPage />
    </RequireAccess>
  );
}
