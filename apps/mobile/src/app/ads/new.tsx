import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { NewAdPage } from '~/view/new-ad';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./[id]'));

export default function NewAdRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <NewAdPage />
    </RequireAccess>
  );
}
