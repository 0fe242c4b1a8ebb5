import type { ReactNode } from 'react';

import { WorkAreaPage } from '~/view/courier-work-area';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function WorkAreaRoute(): ReactNode {
  return (
    <RequireAccess>
      <WorkAreaPage />
    </RequireAccess>
  );
}
