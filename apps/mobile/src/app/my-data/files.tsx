import type { ReactNode } from 'react';

import { PrivateFilesPage } from '~/view/private-files';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function PrivateFilesRoute(): ReactNode {
  return (
    <RequireAccess>
      <PrivateFilesPage />
    </RequireAccess>
  );
}
