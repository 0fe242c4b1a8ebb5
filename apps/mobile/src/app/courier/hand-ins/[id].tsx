import type { ReactNode } from 'react';

import { HandInReceiptPage } from '~/view/hand-in-receipt';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function HandInReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <HandInReceiptPage />
    </RequireAccess>
  );
}
