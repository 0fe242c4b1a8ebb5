import type { ReactNode } from 'react';

import { DocumentViewsPage } from '~/view/document-views';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function DocumentViewsRoute(): ReactNode {
  return (
    <RequireAccess>
      <DocumentViewsPage />
    </RequireAccess>
  );
}
