import type { ReactNode } from 'react';

import { ActivityPage } from '~/view/activity';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ActivityRoute(): ReactNode {
  return (
    <RequireAccess>
      <ActivityPage />
    </RequireAccess>
  );
}
