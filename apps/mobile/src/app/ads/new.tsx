import type { ReactNode } from 'react';

import { NewAdPage } from '~/view/new-ad';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function NewAdRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <NewAdPage />
    </RequireAccess>
  );
}
