import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { SendPage } from '~/view/send';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./remittances/[id]'));

export default function SendRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <SendPage />
    </RequireAccess>
  );
}
