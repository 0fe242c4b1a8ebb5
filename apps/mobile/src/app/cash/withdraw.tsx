import type { ReactNode } from 'react';

import { WithdrawPage } from '~/view/cash';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function WithdrawRoute(): ReactNode {
  return (
    <RequireAccess>
      <WithdrawPage />
    </RequireAccess>
  );
}
