import type { ReactNode } from 'react';

import { AddMoneyPage } from '~/view/add-money';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function AddMoneyRoute(): ReactNode {
  return (
    <RequireAccess>
      <AddMoneyPage />
    </RequireAccess>
  );
}
