import type { ReactNode } from 'react';

import { HandInReceiptPage } from '~/view/courier-cash/ui/HandInReceiptPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function HandInReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <HandInReceiptPage />
    </RequireAccess>
  );
}
