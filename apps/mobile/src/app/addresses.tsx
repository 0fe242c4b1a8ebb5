import type { ReactNode } from 'react';

import { AddressesPage } from '~/view/addresses';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function AddressesRoute(): ReactNode {
  return (
    <RequireAccess>
      <AddressesPage />
    </RequireAccess>
  );
}
