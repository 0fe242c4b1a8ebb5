import type { ReactNode } from 'react';

import { MyQrPage } from '~/view/my-qr';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function MyQrRoute(): ReactNode {
  return (
    <RequireAccess>
      <MyQrPage />
    </RequireAccess>
  );
}
