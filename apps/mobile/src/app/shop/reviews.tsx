import type { ReactNode } from 'react';

import { ShopReviewsPage } from '~/view/shop-reviews';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ShopReviewsRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <ShopReviewsPage />
    </RequireAccess>
  );
}
