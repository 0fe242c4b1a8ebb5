import type { ReactNode } from 'react';

import { RemittancePage } from '~/view/remittance';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function RemittanceRoute(): ReactNode {
  return (
    <RequireAccess>
      <RemittancePage />
    </RequireAccess>
  );
}
