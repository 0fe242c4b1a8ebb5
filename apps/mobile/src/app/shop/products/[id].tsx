import type { ReactNode } from 'react';

import { EditProductPage } from '~/view/product-form';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function EditProductRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <EditProductPage />
    </RequireAccess>
  );
}
