import type { ReactNode } from 'react';

import { NewProductPage } from '~/view/product-form';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function NewProductRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <NewProductPage />
    </RequireAccess>
  );
}
