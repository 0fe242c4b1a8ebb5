import type { ReactNode } from 'react';

import { ProfilePage } from '~/view/profile';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ProfileRoute(): ReactNode {
  return (
    <RequireAccess>
      <ProfilePage />
    </RequireAccess>
  );
}
