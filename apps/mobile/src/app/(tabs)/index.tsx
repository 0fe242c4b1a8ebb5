import type { ReactNode } from 'react';

import { HomePage } from '~/view/home';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function HomeRoute(): ReactNode {
  return (
    <RequireAccess>
      <HomePage />
    </RequireAccess>
  );
}
