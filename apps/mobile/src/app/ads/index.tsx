import type { ReactNode } from 'react';

import { AdsPage } from '~/view/ads';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function AdsRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <AdsPage />
    </RequireAccess>
  );
}
