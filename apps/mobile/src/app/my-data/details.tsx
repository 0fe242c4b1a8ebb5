import type { ReactNode } from 'react';

import { PersonalDetailsPage } from '~/view/personal-details';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function PersonalDetailsRoute(): ReactNode {
  return (
    <RequireAccess>
      <PersonalDetailsPage />
    </RequireAccess>
  );
}
