import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { ExchangePage } from '~/view/exchange';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./[id]'));

export default function ExchangeRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <ExchangePage />
    </RequireAccess>
  );
}
