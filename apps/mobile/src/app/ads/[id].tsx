import type { ReactNode } from 'react';

import { AdPage } from '~/view/ad';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function AdRoute(): ReactNode {
  return (
    <RequireAccess>
      <AdPage />
    </RequireAccess>
  );
}
