import type { ReactNode } from 'react';

import { PrivateFilesPage } from '~/view/my-data/ui/PrivateFilesPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function PrivateFilesRoute(): ReactNode {
  return (
    <RequireAccess>
      <PrivateFilesPage />
    </RequireAccess>
  );
}
