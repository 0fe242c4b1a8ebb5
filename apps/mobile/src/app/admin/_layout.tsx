import type { ReactNode } from 'react';

import { AdminLayout } from '~/view/admin-layout';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function AdminLayoutRoute(): ReactNode {
  return (
    <RequireAccess level="operator">
      <AdminLayout />
    </RequireAccess>
  );
}
