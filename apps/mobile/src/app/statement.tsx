import type { ReactNode } from 'react';

import { StatementPage } from '~/view/statement';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function StatementRoute(): ReactNode {
  return (
    <RequireAccess>
      <StatementPage />
    </RequireAccess>
  );
}
