import type { ReactNode } from 'react';

import { JobPage } from '~/view/courier-job';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function JobRoute(): ReactNode {
  return (
    <RequireAccess>
      <JobPage />
    </RequireAccess>
  );
}
