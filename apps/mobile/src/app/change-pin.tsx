import type { ReactNode } from 'react';

import { ChangePinPage } from '~/view/change-pin';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ChangePinRoute(): ReactNode {
  return (
    <RequireAccess>
      <ChangePinPage />
    </RequireAccess>
  );
}
