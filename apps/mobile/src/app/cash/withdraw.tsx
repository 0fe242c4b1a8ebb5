import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { WithdrawPage } from '~/view/withdraw';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./[id]'));

export default function WithdrawRoute(): ReactNode {
  return (
    <RequireAccess>
      <WithdrawPage />
    </RequireAccess>
  );
}
