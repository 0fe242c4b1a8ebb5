import type { ReactNode } from 'react';

import { ExchangePage } from '~/view/exchange';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ExchangeRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <ExchangePage />
    </RequireAccess>
  );
}
