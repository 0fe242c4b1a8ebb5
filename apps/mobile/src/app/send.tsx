import type { ReactNode } from 'react';

import { SendPage } from '~/view/send';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function SendRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <SendPage />
    </RequireAccess>
  );
}
