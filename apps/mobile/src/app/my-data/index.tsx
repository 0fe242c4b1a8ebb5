import type { ReactNode } from 'react';

import { MyDataPage } from '~/view/my-data';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function MyDataRoute(): ReactNode {
  return (
    <RequireAccess>
      <MyDataPage />
    </RequireAccess>
  );
}
