import type { ReactNode } from 'react';

import { NoticesPage } from '~/view/notices';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function NoticesRoute(): ReactNode {
  return (
    <RequireAccess>
      <NoticesPage />
    </RequireAccess>
  );
}
