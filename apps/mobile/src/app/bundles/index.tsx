import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { BundlesPage } from '~/view/bundles';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./[id]'));

export default function BundlesRoute(): ReactNode {
  return (
    <RequireAccess>
      <BundlesPage />
    </RequireAccess>
  );
}
