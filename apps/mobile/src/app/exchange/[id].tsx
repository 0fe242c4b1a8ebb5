import type { ReactNode } from 'react';

import { ExchangeReceiptPage } from '~/view/exchange-receipt';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ExchangeReceiptRoute(): ReactNode {
  return (
    <RequireAccess>
      <ExchangeReceiptPage />
    </RequireAccess>
  );
}
