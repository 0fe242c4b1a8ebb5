import type { ReactNode } from 'react';

import { preloadRoute, RemountOnParam } from '~/shared/lib';
import { ReceivePage } from '~/view/receive';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./remittances/[id]'));

export default function ReceiveRoute(): ReactNode {
  return (
    <RequireAccess>
      <RemountOnParam name="code">
        <ReceivePage />
      </RemountOnParam>
    </RequireAccess>
  );
}
