import type { ReactNode } from 'react';

import { CourierPage } from '~/view/courier';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function CourierRoute(): ReactNode {
  return (
    <RequireAccess>
      <CourierPage />
    </RequireAccess>
  );
}
