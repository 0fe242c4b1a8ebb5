import type { ReactNode } from 'react';

import { preloadRoute } from '~/shared/lib';
import { CheckoutPage } from '~/view/checkout';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

preloadRoute(() => import('./[id]'));

export default function CheckoutRoute(): ReactNode {
  return (
    <RequireAccess>
      <CheckoutPage />
    </RequireAccess>
  );
}
