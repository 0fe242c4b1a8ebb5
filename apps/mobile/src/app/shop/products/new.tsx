import type { ReactNode } from 'react';

import { NewProductPage } from '~/view/shop-products/ui/ProductFormPages';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function NewProductRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <NewProductPage />
    </RequireAccess>
  );
}
