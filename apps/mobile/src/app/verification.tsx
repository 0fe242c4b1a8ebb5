import type { ReactNode } from 'react';

import { VerificationPage } from '~/view/verification';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function VerificationRoute(): ReactNode {
  return (
    <RequireAccess>
      <VerificationPage />
    </RequireAccess>
  );
}
