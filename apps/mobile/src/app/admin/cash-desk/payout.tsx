import type { ReactNode } from 'react';

import { RemountOnParam } from '~/shared/lib';
import { PayoutPage } from '~/view/admin-payout';

export { ErrorBoundary } from '~/widget/access';

export default function PayoutRoute(): ReactNode {
  return (
    <RemountOnParam name="code">
      <PayoutPage />
    </RemountOnParam>
  );
}
