import type { ReactNode } from 'react';

import { WorkAreaPage } from '~/view/courier/ui/WorkAreaPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function WorkAreaRoute(): ReactNode {
  return (
    <RequireAccess>
      <WorkAreaPage />
    </RequireAccess>
  );
}
