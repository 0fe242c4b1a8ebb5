import type { ReactNode } from 'react';

import { AdPage } from '~/view/ads/ui/AdPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function AdRoute(): ReactNode {
  return (
    <RequireAccess>
      <AdPage />
    </RequireAccess>
  );
}
