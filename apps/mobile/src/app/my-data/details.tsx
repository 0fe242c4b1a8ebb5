import type { ReactNode } from 'react';

import { PersonalDetailsPage } from '~/view/my-data/ui/PersonalDetailsPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function PersonalDetailsRoute(): ReactNode {
  return (
    <RequireAccess>
      <PersonalDetailsPage />
    </RequireAccess>
  );
}
