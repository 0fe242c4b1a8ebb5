import type { ReactNode } from 'react';

import { CheckoutPage } from '~/view/checkout';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function CheckoutRoute(): ReactNode {
  return (
    <RequireAccess>
      <CheckoutPage />
    </RequireAccess>
  );
}
