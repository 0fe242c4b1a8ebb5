import type { ReactNode } from 'react';

import { ReceivePage } from '~/view/receive';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ReceiveRoute(): ReactNode {
  return (
    <RequireAccess>
      <ReceivePage />
    </RequireAccess>
  );
}
